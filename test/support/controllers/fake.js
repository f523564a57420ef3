import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * A loopback server whose `answer(request)` gives the JSON to reply with. `fake.intercept(request,
 * response)` goes first: it may wait, and returns JSON to send instead, true if it has replied
 * itself, or nothing.
 */
export async function startFake(answer) {
  const server = createServer(async (incoming, response) => {
    const url = new URL(incoming.url, 'http://fake');
    const sent = url.searchParams.get('json') ?? (await text(incoming));
    const request = {
      path: url.pathname,
      isWrite: incoming.method === 'PUT' || url.pathname === '/setAircon',
      body: sent ? JSON.parse(sent) : undefined,
    };
    fake.requests.push(request);
    const reply = (await fake.intercept?.(request, response)) ?? answer(request, response);
    if (reply !== true) response.end(JSON.stringify(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const fake = {
    url: `http://127.0.0.1:${server.address().port}`,
    requests: [],
    writes: () => fake.requests.filter(({ isWrite }) => isWrite).map(({ body }) => body),
    /** Gives these replies to the next reads, then goes on as before. */
    nextReads(...replies) {
      fake.intercept = ({ isWrite }, response) => {
        const reply = isWrite ? undefined : replies.shift();
        return typeof reply === 'function' ? Boolean(reply(response)) : reply;
      };
    },
    answerWrites: (reply) => (fake.intercept = ({ isWrite }) => (isWrite ? reply : undefined)),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return fake;
}
