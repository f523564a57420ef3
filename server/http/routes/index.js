import { ACCOUNT_ROUTES } from './accounts.js';
import { ALARM_ROUTES } from './alarms.js';
import { ALERT_ROUTES } from './alerts.js';
import { COMMAND_ROUTES } from './commands.js';
import { HEALTH_ROUTES } from './health.js';
import { HISTORY_ROUTES } from './history.js';
import { PEOPLE_ROUTES } from './people.js';
import { PLAN_ROUTES } from './plan.js';
import { PRESET_ROUTES } from './presets.js';
import { SYSTEM_ROUTES } from './systems.js';
import { TOKEN_ROUTES } from './tokens.js';
import { ZONE_ROUTES } from './zones.js';

/**
 * The API as data, from which both the server and its OpenAPI description are made. Who may call a
 * route is in `route-actions.js`. `body` and `query` are schemas; `answer` names the shape of a success,
 * in brackets for a list; `refusals` are the error codes that are its own.
 */
export const ROUTES = [
  ...HEALTH_ROUTES,
  ...ACCOUNT_ROUTES,
  ...SYSTEM_ROUTES,
  ...ZONE_ROUTES,
  ...PLAN_ROUTES,
  ...COMMAND_ROUTES,
  ...PRESET_ROUTES,
  ...ALARM_ROUTES,
  ...HISTORY_ROUTES,
  ...ALERT_ROUTES,
  ...PEOPLE_ROUTES,
  ...TOKEN_ROUTES,
];
