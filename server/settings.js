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

function logLevel(value, name) {
  insist(LOG_LEVELS.includes(value), `${name} must be one of: ${LOG_LEVELS.join(', ')}`);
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

/** The settings in an environment. An empty variable counts as unset. */
export function readSettings(env) {
  const setting = (name, read = (value) => value) => {
    const value = env[name]?.trim();
    return value ? read(value, name) : undefined;
  };
  return {
    host: setting('HVAC_HOST') ?? '127.0.0.1',
    port: setting('HVAC_PORT', port) ?? 8080,
    relayPort: setting('HVAC_RELAY_PORT', port) ?? 1883,
    dataDir: resolve(setting('HVAC_DATA_DIR') ?? 'hvac-data'),
    databaseUrl: setting('HVAC_DATABASE_URL', urlOf('postgres://', 'postgresql://')),
    brokerUrl: setting('HVAC_BROKER_URL', urlOf('mqtt://', 'mqtts://')),
    tls: tlsOf(setting('HVAC_TLS_CERT', fileContents), setting('HVAC_TLS_KEY', fileContents)),
    trustProxy: setting('HVAC_TRUST_PROXY', trustedProxies) ?? false,
    logLevel: setting('HVAC_LOG_LEVEL', logLevel) ?? 'info',
  };
}
