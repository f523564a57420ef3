import cors from '@fastify/cors';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

/**
 * Returns `secure(request, reply, next)`, which sets the security headers. Fastify's plugin for
 * helmet would work them out afresh for each request.
 */
export function securing({ tls }) {
  const secure = Boolean(tls);
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:'],
        fontSrc: [SELF, 'data:'],
        // The app's Server field may name any server.
        connectSrc: [SELF, 'http:', 'https:', 'ws:', 'wss:'],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
        objectSrc: [NONE],
        // On a plain-HTTP home network this would leave the page blank.
        ...(secure && { upgradeInsecureRequests: [] }),
      },
    },
    strictTransportSecurity: secure && { includeSubDomains: false },
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
    xFrameOptions: { action: 'deny' },
  });
  return (request, reply, next) => setHeaders(request.raw, reply.raw, next);
}

export async function registerHeaders(app, secure) {
  app.addHook('onSend', (request, reply, _payload, done) => secure(request, reply, done));
  // Any page may call: there are no cookies, so a page can act only with a token that it holds.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
    strictPreflight: false,
  });
}
