import { Refusal } from '#core';

/** A failure that usually passes within seconds: a busy, empty or broken-off reply. */
export class NotReady extends Error {}

/** Turns a command down, with a reason for the owner, unless `condition` holds. */
export function refuseUnless(condition, reason) {
  if (!condition) throw new Refusal('refused', reason);
}

/** The controller's own refusal. Its words are free text, so they are shown and never parsed. */
export const refusedWith = (words) =>
  new Refusal('refused', `The controller refused the change${words ? `: ${words}` : ''}`);
