import { Unavailable } from '../../errors.js';

export const HEALTH_ROUTES = [
  {
    method: 'GET',
    url: '/health',
    summary: 'Whether the database and the relay work',
    answer: 'Health',
    async handle({ db, health }) {
      await db.one('SELECT 1');
      if (!health.isUp()) throw new Unavailable();
      return { status: 'ok' };
    },
  },
];
