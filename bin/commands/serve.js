import { startServer } from '../../server/server.js';
import { readSettings } from '../../server/settings.js';
import { stopRequested } from './signals.js';

export async function serve() {
  const stopping = stopRequested();
  const server = await startServer(readSettings(process.env));
  await stopping;
  await server.stop();
  server.services.log.info('Stopped');
}
