import cors from '@fastify/cors';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

export async function registerHeaders(app, { tls }) {
  const secure = Boolean(tls);
  // Fastify's plugin for helmet would work the same headers out afresh for each request.
  const secureHeaders = helmet({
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
  app.addHook('onSend', (request, reply, _payload, done) =>
    secureHeaders(request.raw, reply.raw, done),
  );
  // Any page may call: there are no cookies, so a page can act only with a token that it holds.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
    strictPreflight: false,
  });
}
