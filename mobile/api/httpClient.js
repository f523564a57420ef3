import { COMMAND_TIMEOUT, SECOND } from '@hvac-zone-control/core';
import axios from 'axios';
import { ApiError, cancelled, unreachable } from './apiError';
import { accountCalls } from './calls/account';
import { alertCalls } from './calls/alerts';
import { householdCalls } from './calls/household';
import { planCalls } from './calls/plan';
import { recordCalls } from './calls/records';
import { systemCalls } from './calls/systems';
import { openLiveSocket } from './liveSocket';

function apiErrorOf(failure) {
  if (axios.isCancel(failure)) return cancelled();
  const { status, data, headers } = failure.response ?? {};
  const retryAfterMs = Number(headers?.['retry-after']) * SECOND || 0;
  if (data?.error?.message) return new ApiError(data.error.code, data.error.message, retryAfterMs);
  if (status === 401) return new ApiError('unauthorized', 'Sign in again');
  if (status === 429) return new ApiError('too_many_requests', 'Too many requests', retryAfterMs);
  return unreachable();
}

/**
 * The app's client of one server, for one session. The demo client has the same methods.
 * After `close()` every call, also one under way, fails as cancelled.
 */
export function createHttpClient({ serverUrl, token, onUnauthorized }) {
  // We use no cookies, and each request would wait while the browser looks for one.
  const http = axios.create({ baseURL: serverUrl, timeout: COMMAND_TIMEOUT, withXSRFToken: false });
  const session = new AbortController();

  http.interceptors.request.use((request) => {
    if (token) request.headers.Authorization = `Bearer ${token}`;
    return request;
  });

  async function call(method, url, options) {
    let response;
    try {
      response = await http.request({ method, url, signal: session.signal, ...options });
    } catch (failure) {
      if (session.signal.aborted) throw cancelled();
      if (failure.response?.status === 401 && token) onUnauthorized();
      throw apiErrorOf(failure);
    }
    if (session.signal.aborted) throw cancelled();
    // A hotel's sign-in page, or a wrong address, answers 200 with something that is not ours.
    const expectsJson = response.status === 200 && options.responseType !== 'text';
    if (expectsJson && typeof response.data !== 'object') throw unreachable();
    return response.data;
  }

  const send = (method) => (url, data, options) => call(method, url, { data, ...options });
  const verbs = {
    get: (url, params) => call('get', url, { params }),
    getText: (url, params) => call('get', url, { params, responseType: 'text' }),
    post: send('post'),
    patch: send('patch'),
    put: send('put'),
    remove: send('delete'),
  };

  return {
    ...accountCalls(verbs),
    ...alertCalls(verbs),
    ...householdCalls(verbs),
    ...planCalls(verbs),
    ...recordCalls(verbs),
    ...systemCalls(verbs),
    listen: (listener) => openLiveSocket({ serverUrl, token, onUnauthorized, ...listener }),
    close: () => session.abort(),
  };
}
