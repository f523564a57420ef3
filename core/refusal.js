/** A request that the rules turn down. The message is fit to show to the owner. */
export class Refusal extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
  }
}

export function found(thing, what) {
  if (!thing) throw new Refusal('not_found', `${what} not found`);
  return thing;
}
