import { stateOf } from '../../systems/views.js';

/** The part of a route that makes an event of the call, and answers with the state it leads to. */
export const stateAfter = (eventOf) => ({
  answer: 'State',
  async handle({ systems, now }, call) {
    const { system } = await systems.request(call.systemRef, eventOf(call));
    return stateOf(system, now());
  },
});
