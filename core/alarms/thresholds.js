import { DAY, HOUR, MINUTE } from '../time.js';

export const THRESHOLDS = {
  reopenWithin: 10 * MINUTE,
  reading: { minC: -15, maxC: 55, jumpC: 8, jumpWithin: 15 * MINUTE },
  S01: { after: 5 * MINUTE, earlierOutages: 5 },
  S02: { commands: 3, reportGap: 45 * 1000 },
  Z01: { after: 10 * MINUTE },
  Z02: { after: DAY },
  Z03: {
    after: 2 * HOUR,
    afterOnFloors: 4 * HOUR,
    shortC: 2,
    progressC: 0.3,
    flickerC: 0.3,
    slideC: 1,
    worseC: 3,
    nearC: 0.5,
    settle: HOUR,
    forget: 2 * DAY,
  },
  Z04: {
    dropC: 1.5,
    within: 20 * MINUTE,
    surplusC: 1,
    surgeC: 1,
    surgeFades: 30 * MINUTE,
    recoveryC: 0.5,
    forget: 2 * HOUR,
  },
  Z05: { limitC: 5, after: 15 * MINUTE, clearC: 2 },
  Z06: { limitC: 35, after: 15 * MINUTE, clearC: 2 },
};
