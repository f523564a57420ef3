/** A call that failed. `message` is fit to show; `code` is the server's, or one of the two below. */
export class ApiError extends Error {
  constructor(code, message, retryAfterMs = 0) {
    super(message);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export const unreachable = () => new ApiError('unreachable', 'Could not reach the server');

export const cancelled = () => new ApiError('cancelled', 'Cancelled');

export const isServerAway = (error) => error.code === 'unreachable' || error.code === 'unavailable';

/** The session ended under the call, so there is nobody left to tell. */
export const isMoot = (error) => error.code === 'cancelled' || error.code === 'unauthorized';
