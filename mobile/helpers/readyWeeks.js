import { EVERY_DAY, USUAL_TARGETS, WEEKEND, WORKDAYS } from './schedules';

const NIGHT_TARGETS = { targetC: 17, coolTargetC: 27 };

const on = (weekdays, start, end, targets = USUAL_TARGETS) =>
  weekdays.map((weekday) => ({ weekday, start, end, ...targets }));

const READY_WEEKS = [
  {
    name: 'Out on weekdays',
    icon: 'briefcase-outline',
    note: '06:30–08:30 and 17:00–22:30\nWeekends 08:00–23:00',
    slots: [
      ...on(WORKDAYS, '06:30', '08:30'),
      ...on(WORKDAYS, '17:00', '22:30'),
      ...on(WEEKEND, '08:00', '23:00'),
    ],
  },
  {
    name: 'Home all day',
    icon: 'home-outline',
    note: 'Every day 07:00–22:30, and turned down at night',
    slots: [
      ...on(EVERY_DAY, '00:00', '07:00', NIGHT_TARGETS),
      ...on(EVERY_DAY, '07:00', '22:30'),
      ...on(EVERY_DAY, '22:30', '24:00', NIGHT_TARGETS),
    ],
  },
  {
    name: 'Business hours',
    icon: 'storefront-outline',
    note: 'Weekdays 08:00–18:00',
    slots: on(WORKDAYS, '08:00', '18:00'),
  },
];

const heatingOnly = (week) => ({
  ...week,
  slots: week.slots.map(({ coolTargetC, ...slot }) => slot),
});

/** Whole weeks to start an empty schedule from. */
export const readyWeeks = (cools) => (cools ? READY_WEEKS : READY_WEEKS.map(heatingOnly));
