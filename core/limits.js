import { DAY, HOUR, MINUTE, SECOND } from './time.js';

export const MAX_SYSTEMS = 20;
export const MAX_ZONES = 8;
export const MAX_OUTLETS = 8;
export const MAX_FAULTS = 64;
export const MAX_PRESETS = 8;
export const MAX_SLOTS_PER_DAY = 4;
export const MAX_NAME_LENGTH = 30;
export const MAX_MESSAGE_BYTES = 64 * 1024;
export const MAX_LOG_ENTRIES = 64;
export const PAGE_SIZE = 50;

export const TARGET_RANGE = { minC: 10, maxC: 30, stepC: 0.5 };
export const OUTLET_STEP = 10;
export const RUN_FOR_MINUTES = { min: 30, max: 240 };

export const COMMAND_TIMEOUT = 10 * SECOND;
// Equipment can be slow to show a write that began just inside its deadline.
export const LATE_EFFECT = 2 * MINUTE;
export const PLAN_TIMEOUT = MINUTE;
export const AWAY_OVERRIDE = 4 * HOUR;
export const REPORT_INTERVAL = 30 * SECOND;
export const OFFLINE_AFTER = 2 * MINUTE;
export const SAMPLE_INTERVAL = 10 * MINUTE;

/** How long to wait after a failure, with that many before it: 15 s, doubling to 15 minutes. */
export const retryWait = (failures) => Math.min(15 * SECOND * 2 ** failures, 15 * MINUTE);

export const KEPT = { samples: 30 * DAY, activity: 30 * DAY, alarms: 365 * DAY, commands: DAY };

export const SYSTEM_TYPES = ['ducted', 'floor', 'floor_gen2'];
export const MODES = ['cool', 'heat', 'fan', 'dry', 'auto'];
export const FANCOIL_SPEEDS = ['auto', 'low', 'medium', 'high'];

export const SYSTEM_LIMIT_MESSAGE = `Limit of ${MAX_SYSTEMS} systems reached`;
export const NO_ANSWER_MESSAGE = 'Unit did not respond';
