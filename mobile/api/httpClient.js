import { COMMAND_TIMEOUT, SECOND } from '@hvac-zone-control/core';
import axios from 'axios';
import { ApiError, cancelled, unreachable } from './apiError';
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
  const http = axios.create({ baseURL: serverUrl, timeout: COMMAND_TIMEOUT });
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
    if (response.status !== 204 && typeof response.data !== 'object') throw unreachable();
    return response.data;
  }

  const get = (url, params) => call('get', url, { params });
  const send = (method) => (url, data) => call(method, url, { data });
  const [post, patch, put, remove] = ['post', 'patch', 'put', 'delete'].map(send);

  return {
    register: (credentials) => post('/auth/register', credentials),
    signIn: (credentials) => post('/auth/login', credentials),
    signOut: () => post('/auth/logout', {}),
    changePassword: (passwords) => post('/auth/password', passwords),
    deleteAccount: () => remove('/account'),
    getUser: () => get('/me'),
    editUser: (changes) => patch('/me', changes),

    listSystems: () => get('/systems'),
    addSystem: (pairing) => post('/systems', pairing),
    editSystem: (id, changes) => patch(`/systems/${id}`, changes),
    removeSystem: (id) => remove(`/systems/${id}`),
    getState: (id) => get(`/systems/${id}/state`),
    renameZone: (zoneId, name) => patch(`/zones/${zoneId}`, { name }),
    renameOutlet: (outletId, name) => patch(`/outlets/${outletId}`, { name }),

    sendCommand: (id, data, signal) => call('post', `/systems/${id}/commands`, { data, signal }),
    getCommand: (id, commandId) => get(`/systems/${id}/commands/${commandId}`),

    savePreset: (id, name) => post(`/systems/${id}/presets`, { name }),
    editPreset: (id, presetId, changes) => patch(`/systems/${id}/presets/${presetId}`, changes),
    deletePreset: (id, presetId) => remove(`/systems/${id}/presets/${presetId}`),

    getSchedule: (zoneId) => get(`/zones/${zoneId}/schedule`),
    saveSchedule: (zoneId, schedule) => put(`/zones/${zoneId}/schedule`, schedule),

    listAlarms: (id, before) => get(`/systems/${id}/alarms`, { before }),
    acknowledge: (alarmId) => post(`/alarms/${alarmId}/ack`, {}),
    acknowledgeAll: (id) => post(`/systems/${id}/alarms/ack`, {}),
    getHistory: (id, zoneId, range) => get(`/systems/${id}/history`, { zoneId, range }),
    listActivity: (id, before) => get(`/systems/${id}/activity`, { before }),

    listen: (listener) => openLiveSocket({ serverUrl, token, onUnauthorized, ...listener }),
    close: () => session.abort(),
  };
}
