export { CHECK_STORED } from '../keeper/files.js';
export { FROST } from '../keeper/frost-settings.js';
export { createUnitSession } from '../keeper/session.js';
export * from '../schemas/away.js';
export { createSimulatedUnit } from '../simulator/unit.js';
export { scheduleView } from '../views/plan.js';
export { isCoolingMode } from './wanted.js';
