export * from '../schemas/away.js';
export { scheduleView } from '../views/plan.js';
export { isCoolingMode } from './wanted.js';
