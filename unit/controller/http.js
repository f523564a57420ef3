import { once } from 'node:events';
import { request as startRequest } from 'node:http';
import { SECOND } from '#core';
import { NotReady } from './errors.js';

const MAX_REPLY_BYTES = 8 * 1024 * 1024;
const DROPPED = ['ECONNRESET', 'EPIPE'];

async function textOf(response) {
  const chunks = [];
  let size = 0;
  for await (const chunk of response) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) throw new Error('its reply is too large');
    chunks.push(chunk);
  }
  // Old devices label their JSON as HTML, and write it in Latin-1.
  const isOld = response.headers['content-type']?.startsWith('text/html');
  return new TextDecoder(isOld ? 'iso-8859-1' : 'utf-8').decode(Buffer.concat(chunks)).trim();
}

// The parser's own message quotes the reply, which may hold private data.
function jsonIn(text, status) {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    if (text.startsWith('{')) throw new NotReady('its reply was cut short');
    throw new Error(`its reply is not JSON (HTTP ${status}). Check the address and the port`);
  }
}

function plainly(error, timeout) {
  if (error.name === 'AbortError') return new Error(`no answer within ${timeout / SECOND} s`);
  if (DROPPED.includes(error.code)) return new NotReady('it dropped the connection');
  if (error.syscall || error.errors || error.code?.startsWith('HPE_')) {
    return new Error(`no HTTP connection (${error.code}). Check the address and the port`);
  }
  return error;
}

/**
 * Returns `request(method, path, {body, beforeSending})`, which resolves to `{status, json}`; an
 * empty reply has no `json`. `beforeSending` runs once connected, and may throw to send nothing.
 */
export function createRequester(origin, timeout) {
  return async function request(method, path, { body, beforeSending } = {}) {
    const signal = AbortSignal.timeout(timeout);
    const headers = body && { 'Content-Type': 'application/json' };
    const outgoing = startRequest(origin + path, { method, headers, signal, agent: false });
    outgoing.once('socket', (socket) =>
      socket.once('connect', () => {
        try {
          beforeSending?.();
          // One string leaves in one TCP write with the headers, which old devices depend on.
          outgoing.end(body && JSON.stringify(body));
        } catch (error) {
          outgoing.destroy(error);
        }
      }),
    );
    try {
      const [response] = await once(outgoing, 'response');
      outgoing.on('error', (error) => response.destroy(error));
      const status = response.statusCode;
      return { status, json: jsonIn(await textOf(response), status) };
    } catch (error) {
      throw plainly(error, timeout);
    }
  };
}
