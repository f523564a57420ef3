import { MAX_MESSAGE_BYTES, Refusal } from '#core';

const STATUS = {
  invalid: 400,
  unauthorized: 401,
  wrong_sign_in: 401,
  forbidden: 403,
  sign_up_closed: 403,
  wrong_password: 403,
  system_limit: 403,
  not_found: 404,
  too_large: 413,
  wrong_code: 422,
  too_many_requests: 429,
  internal: 500,
  unavailable: 503,
  unit_unreachable: 504,
};

// Every other refusal is a sound request that does not fit the state of things.
export const statusOf = (code) => STATUS[code] ?? 409;

// Fastify's own messages can quote the request, so none is passed on.
function refusalFor(error, log) {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_ERR_MAX_PARAM_LENGTH') return new Refusal('not_found', 'Not found');
  if (error.statusCode === 413) {
    return new Refusal('too_large', `The request is larger than ${MAX_MESSAGE_BYTES / 1024} KiB`);
  }
  if (error.statusCode < 500) {
    return new Refusal('invalid', 'The request cannot be read: check its address and its JSON');
  }
  log.error({ err: error }, 'A request failed');
  return new Refusal('internal', 'Something went wrong on the server. Try again');
}

export function answerError(error, request, reply) {
  const { code, message, retryAfterSeconds } = refusalFor(error, request.log);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  if (code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  reply.code(statusOf(code)).send({ error: { code, message } });
}
