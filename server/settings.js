import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { setupProblem } from './errors.js';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

function insist(condition, message) {
  if (!condition) throw setupProblem(message);
}

function port(value, name) {
  insist(/^\d+$/.test(value) && Number(value) <= 65535, `${name} must be a port from 0 to 65535`);
  return Number(value);
}

// The value is left out of the message, as it may hold a password.
const urlOf =
  (...schemes) =>
  (value, name) => {
    const fits = URL.canParse(value) && schemes.includes(`${new URL(value).protocol}//`);
    insist(fits, `${name} must be a URL that starts with ${schemes.join(' or ')}`);
    return value;
  };

const oneOf = (choices) => (value, name) => {
  const choice = value.toLowerCase();
  insist(choices.includes(choice), `${name} must be one of: ${choices.join(', ')}`);
  return choice;
};

/** The server is always at an address's root, so `/app/`, copied from a browser, is left off. */
function publicUrl(value, name) {
  const { href, origin } = new URL(urlOf('http://', 'https://')(value, name));
  insist(
    ['/', '/app', '/app/'].some((path) => href === origin + path),
    `${name} must be an address with no path or login, such as https://home.example.com`,
  );
  return origin;
}

function smtpUrl(value, name) {
  const hasStrayPercent = /%(?![\da-f]{2})/i.test(value);
  insist(
    /^smtps?:\/\/[^/?#]+\/?$/i.test(value) && URL.canParse(value) && !hasStrayPercent,
    `${name} must look like smtps://user:password@host:465, or start with smtp://. ` +
      'In the password, write # as %23, / as %2F, ? as %3F and % as %25',
  );
  return value;
}

function mailbox(value, name) {
  insist(
    /^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/.test(value),
    `${name} must be an address, such as heating@example.com or Heating <heating@example.com>`,
  );
  return value;
}

function isProxyRange(range) {
  const [, address, bits] = /^([^/]*)(?:\/([1-9]\d*))?$/.exec(range) ?? [];
  const width = { 4: 32, 6: 128 }[isIP(address)];
  return PROXY_RANGES.includes(range) || Number(bits ?? 1) <= width;
}

function trustedProxies(value, name) {
  if (value === 'false' || value === '0') return false;
  // Only the nearest hops are believed: anything further back is the caller's own word.
  const hops = value === 'true' ? 1 : Number(value);
  if (Number.isInteger(hops) && hops > 0) return (_address, hop) => hop < hops;
  const ranges = value.split(',').map((range) => range.trim());
  insist(
    ranges.every(isProxyRange),
    `${name} must be true, a number of proxies, or their addresses, such as 127.0.0.1,10.0.0.0/8`,
  );
  return ranges;
}

function fileContents(path, name) {
  try {
    return readFileSync(path);
  } catch (error) {
    throw setupProblem(`${name} cannot be read: ${error.message}`);
  }
}

function tlsOf(cert, key) {
  if (!cert && !key) return undefined;
  insist(cert && key, 'Set both HVAC_TLS_CERT and HVAC_TLS_KEY, or neither');
  try {
    createSecureContext({ cert, key });
  } catch (error) {
    throw setupProblem(`HVAC_TLS_CERT and HVAC_TLS_KEY are not a PEM pair: ${error.message}`);
  }
  return { cert, key };
}

/**
 * The settings in an environment. An empty variable counts as unset. `defaults` are a command's
 * own, by variable.
 */
export function readSettings(env, defaults = {}) {
  const setting = (name, read = (value) => value) => {
    const value = env[name]?.trim() || defaults[name];
    return value ? read(value, name) : undefined;
  };
  const settings = {
    host: setting('HVAC_HOST') ?? '127.0.0.1',
    port: setting('HVAC_PORT', port) ?? 8080,
    relayPort: setting('HVAC_RELAY_PORT', port) ?? 1883,
    dataDir: resolve(setting('HVAC_DATA_DIR') ?? 'hvac-data'),
    databaseUrl: setting('HVAC_DATABASE_URL', urlOf('postgres://', 'postgresql://')),
    brokerUrl: setting('HVAC_BROKER_URL', urlOf('mqtt://', 'mqtts://')),
    tls: tlsOf(setting('HVAC_TLS_CERT', fileContents), setting('HVAC_TLS_KEY', fileContents)),
    trustProxy: setting('HVAC_TRUST_PROXY', trustedProxies) ?? false,
    logLevel: setting('HVAC_LOG_LEVEL', oneOf(LOG_LEVELS)) ?? 'info',
    signUp: setting('HVAC_SIGN_UP', oneOf(['open', 'invited'])) ?? 'open',
    publicUrl: setting('HVAC_PUBLIC_URL', publicUrl),
    smtpUrl: setting('HVAC_SMTP_URL', smtpUrl),
    mailFrom: setting('HVAC_MAIL_FROM', mailbox),
  };
  insist(
    Boolean(settings.smtpUrl) === Boolean(settings.mailFrom),
    'Set both HVAC_SMTP_URL and HVAC_MAIL_FROM, or neither',
  );
  insist(
    !settings.smtpUrl || settings.publicUrl,
    'Set HVAC_PUBLIC_URL with HVAC_SMTP_URL: it is the address in an email’s links',
  );
  return settings;
}
