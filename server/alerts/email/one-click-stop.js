import { parse, stopEmailSchema } from '#core';
import { STOP_PAGE } from './messages.js';

/** A mail program's Unsubscribe button posts a form to the stop link itself (RFC 8058). */
export function registerOneClickStop(app, { alerts }) {
  return app.register(async (scope) => {
    // The form says nothing that the address does not.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);
    scope.post(STOP_PAGE, async (request, reply) => {
      await alerts.email.stopByKey(parse(stopEmailSchema, request.query).key);
      return reply.code(204).send();
    });
  });
}
