import { stateOf } from '../../systems/views.js';

/** The part of a route that makes an event of the call, and answers with the state it leads to. */
export const stateAfter = (eventOf) => ({
  answer: 'State',
  async handle({ systems, now }, call) {
    const event = { ...eventOf(call), by: call.session.user.email };
    const { system } = await systems.request(call.systemRef, event);
    return stateOf(system, now(), call.grant);
  },
});
