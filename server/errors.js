import { MINUTE, Refusal, SECOND, countOf } from '#core';

/** The database or the broker is away. `cause` says how, for the log alone. */
export class Unavailable extends Refusal {
  constructor(cause) {
    super('unavailable', 'The server cannot do this right now. Try again in a moment');
    this.cause = cause;
  }
}

export class TooMany extends Refusal {
  constructor(what, waitMs) {
    const wait = countOf(Math.ceil(waitMs / MINUTE), 'minute');
    super('too_many_requests', `Too many ${what}. Try again in ${wait}`);
    this.retryAfterSeconds = Math.ceil(waitMs / SECOND);
  }
}

/** A failed connection to a name with several addresses has a code and no message. */
export const reasonOf = (error) => error.message || error.code;

/** Something that the operator must put right, said in one line. */
export const setupProblem = (message) => new Refusal('setup', message);
