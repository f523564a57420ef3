import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { MAX_MESSAGE_BYTES, Refusal, SECOND, parse } from '#core';
import { registerOneClickStop } from '../alerts/email/one-click-stop.js';
import { registerFeedRoutes } from '../alerts/feed/routes.js';
import { CLOSE, serveSocket } from '../live/socket.js';
import { checkAccess } from './access.js';
import { answerError } from './errors.js';
import { registerHeaders, securing } from './headers.js';
import { OPEN, actionOfRoute } from './route-actions.js';
import { ROUTES } from './routes/index.js';
import { registerWebApp } from './web-app.js';

function readBodiesAsJson(app) {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  // HTTP clients differ in the content type that they send, above all with no body.
  app.addContentTypeParser('*', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

function registerRoute(app, services, route) {
  const { method, url, body, query, status = 200, contentType, headers, handle } = route;
  const action = actionOfRoute(route);
  const readBody = route.readBody ?? ((input) => body && parse(body, input));
  app.route({
    method,
    url,
    onRequest: action === OPEN ? [] : checkAccess(services, action),
    async handler(request, reply) {
      const { session } = request;
      const call = {
        session,
        systemRef: session?.systemRef,
        grant: session?.grant,
        params: request.params,
        address: request.ip,
        body: readBody(request.body),
        query: query && parse(query, request.query),
      };
      const answer = await handle(services, call);
      if (contentType) reply.type(contentType);
      if (headers) reply.headers(headers(answer, call));
      return reply.code(status).header('cache-control', 'no-store').send(answer);
    },
  });
}

export async function createApp(services, webRoot) {
  const { settings, log } = services;
  const secure = securing(settings);
  const app = Fastify({
    loggerInstance: log.child({}, { level: log.isLevelEnabled('warn') ? 'warn' : log.level }),
    // Only failures are logged, so a request needs no logger of its own.
    childLoggerFactory: (logger) => logger,
    https: settings.tls,
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_MESSAGE_BYTES,
    requestTimeout: 30 * SECOND,
    // The ntfy app asks for all its topics in one parameter.
    routerOptions: { maxParamLength: 1000 },
    // These come before any hook.
    frameworkErrors: (error, request, reply) =>
      secure(request, reply, () => answerError(error, request, reply)),
    return503OnClosing: false,
  });
  app.decorateRequest('session', null);
  app.decorate('routeList', []);
  app.addHook('onRoute', ({ method, url }) => {
    app.routeList.push({ method, url });
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at this address');
  });
  readBodiesAsJson(app);

  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES, closeTimeout: 2 * SECOND },
    // The socket library closes the connection itself, with a code that says what was wrong.
    errorHandler: (err) => log.debug({ err }, 'A socket failed'),
    async preClose() {
      for (const socket of app.websocketServer.clients) socket.close(CLOSE.reconnect);
    },
  });
  await registerHeaders(app, secure);
  await registerWebApp(app, webRoot);
  for (const route of ROUTES) registerRoute(app, services, route);
  registerFeedRoutes(app, services);
  await registerOneClickStop(app, services);
  // A browser cannot give a socket a header, so the token is its first message.
  const wsHandler = (socket, request) => serveSocket(services, socket, request.socket);
  app.get('/live', { wsHandler }, () => {
    throw new Refusal('invalid', 'Open this address as a WebSocket');
  });
  return app;
}
