import { bySlotOrder } from '../schedule.js';

// A plan keeps a zone's slots as one text: "weekday start end target [cooling target]", joined by
// commas. As objects, a fleet's slots would take more memory and parsing than everything else.

const textOf = ({ weekday, start, end, targetC, coolTargetC }) =>
  [weekday, start, end, targetC, coolTargetC].filter((value) => value != null).join(' ');

function slotOf(text) {
  const [weekday, start, end, targetC, coolTargetC] = text.split(' ');
  const slot = { weekday: Number(weekday), start, end, targetC: Number(targetC) };
  if (coolTargetC !== undefined) slot.coolTargetC = Number(coolTargetC);
  return slot;
}

export const weekOf = (slots) => [...slots].sort(bySlotOrder).map(textOf).join(',');

export const slotsOf = ({ week }) => (week === '' ? [] : week.split(',').map(slotOf));
