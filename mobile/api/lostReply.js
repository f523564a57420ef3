import { ApiError, isMoot } from './apiError';

const unconfirmed = () =>
  new ApiError('unconfirmed', 'Could not reach the server. This may or may not have gone through');

/**
 * Makes a change whose reply may be lost. With no reply to `send()`, `findOut()` asks the server,
 * and resolves to the result if the change was made. `repeatCodes` are the refusals that a repeat
 * of a change that worked would get, so they are looked into as well.
 */
export async function sendOrFindOut({ send, findOut, repeatCodes = [] }) {
  try {
    return await send();
  } catch (error) {
    const lost = error.code === 'unreachable';
    if (!lost && !repeatCodes.includes(error.code)) throw error;
    const result = await findOut().catch((failure) => {
      if (isMoot(failure)) throw failure;
      throw lost ? unconfirmed() : error;
    });
    if (!result) throw error;
    return result;
  }
}
