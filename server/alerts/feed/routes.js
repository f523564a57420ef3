import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { Refusal } from '#core';
import { logFailure } from '../../jobs.js';
import { streamFeed } from './stream.js';
import { subscriptionOf } from './subscription.js';

const STREAM_HEADERS = {
  'content-type': 'application/x-ndjson; charset=utf-8',
  'cache-control': 'no-store',
  // Or nginx holds messages back until it has a buffer full.
  'x-accel-buffering': 'no',
};

function signalOnClose(emitter) {
  const closing = new AbortController();
  emitter.once('close', () => closing.abort());
  return closing.signal;
}

function linesConnection(reply) {
  const lines = new PassThrough();
  const closed = signalOnClose(lines);
  reply.headers(STREAM_HEADERS).send(lines);
  return {
    closed,
    async send(event) {
      if (lines.write(`${JSON.stringify(event)}\n`)) return;
      // The wait rejects only when the connection has closed.
      await once(lines, 'drain', { signal: closed }).catch(() => null);
    },
    end: () => lines.end(),
    // After a proper end the ntfy app would be back at once, with no pause.
    drop: () => reply.raw.destroy(),
  };
}

function socketConnection(socket, limits) {
  // The ntfy app connects again after a broken socket, but not after one that was closed properly.
  const drop = () => socket.terminate();
  socket.on('ping', () => socket.bufferedAmount > limits.socketBacklogBytes && drop());
  return {
    closed: signalOnClose(socket),
    send: (event) => new Promise((resolve) => socket.send(JSON.stringify(event), resolve)),
    end: drop,
    drop,
  };
}

/** The addresses that ntfy's clients subscribe at. The topic is the secret, so none needs a session. */
export function registerFeedRoutes(app, services) {
  const { settings, limits, log } = services;

  function serve(request, connection) {
    // With no public address, a link leads back the way that this very reader came.
    const origin = settings.publicUrl ?? `${request.protocol}://${request.host}`;
    streamFeed(services, request.subscription, { ...connection, origin }).then(
      connection.end,
      (error) => {
        logFailure(log, 'serve a feed', error);
        connection.drop();
      },
    );
  }

  app.decorateRequest('subscription', null);
  const options = {
    exposeHeadRoute: false,
    async preHandler(request) {
      request.subscription = await subscriptionOf(services, request.params.topics, request.query);
    },
  };

  app.get('/:topics/auth', options, async () => ({ success: true }));
  app.get('/:topics/json', options, (request, reply) => serve(request, linesConnection(reply)));
  const wsHandler = (socket, request) => serve(request, socketConnection(socket, limits));
  app.get('/:topics/ws', { ...options, wsHandler }, () => {
    throw new Refusal('invalid', 'Open this address as a WebSocket');
  });
}
