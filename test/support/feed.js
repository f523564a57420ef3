import { once } from 'node:events';
import http from 'node:http';
import { createInterface } from 'node:readline';
import WebSocket from 'ws';
import { createInbox } from './wait.js';

const isMessage = ({ event }) => event === 'message';

/** `listen(hear)` connects, and resolves to the stream or socket. */
async function readerOf(listen, close) {
  const { items: events, next } = createInbox();
  const source = await listen((text) =>
    events.push({ ...JSON.parse(text), arrivedAt: Date.now() }),
  );
  // An error is followed by `closed`, which is what tests look at.
  source.on('error', () => undefined);
  const closed = new Promise((resolve) => source.once('close', resolve));
  return {
    events,
    closed,
    messages: () => events.filter(isMessage),
    /** The next message whose title matches. */
    next: (title = /./) => next((event) => isMessage(event) && title.test(event.title)),
    close: () => close(source),
  };
}

/** Reads a feed's JSON lines, as the ntfy app does. */
export const readFeed = (url, topics, query = '') =>
  readerOf(
    async (hear) => {
      const request = http.get(`${url}/${topics}/json${query}`, { agent: false });
      const [response] = await once(
        request.on('error', () => undefined),
        'response',
      );
      if (response.statusCode !== 200)
        throw new Error(`The feed gave ${response.resume().statusCode}`);
      createInterface({ input: response })
        .on('line', hear)
        .on('error', () => undefined);
      return response;
    },
    (response) => response.destroy(),
  );

export const readFeedSocket = (url, topics, query = '') =>
  readerOf(
    async (hear) => {
      const socket = new WebSocket(`${url.replace('http', 'ws')}/${topics}/ws${query}`);
      await once(socket.on('message', hear), 'open');
      return socket;
    },
    (socket) => socket.terminate(),
  );

/** The messages that a poll gives. */
export async function pollFeed(url, topics, since = '') {
  const reader = await readFeed(url, topics, `?poll=1&since=${since}`);
  await reader.closed;
  return reader.events;
}

/** Makes a client's feed, and reads it. */
export async function subscribe(client) {
  const { topic } = await client.post('/me/alerts/feed');
  return { topic, ...(await readFeed(client.url, topic)) };
}
