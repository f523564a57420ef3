import { roundTo } from '../temperature.js';

/** How far it is from one temperature to another, the way that `call` (heat or cool) moves a room. */
export const towards = (call, fromC, toC) =>
  roundTo(call === 'heat' ? toC - fromC : fromC - toC, 10);
