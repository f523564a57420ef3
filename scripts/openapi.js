// Writes docs/openapi.json from the server's routes: node scripts/openapi.js
import { readFileSync, writeFileSync } from 'node:fs';
import { STATUS_CODES } from 'node:http';
import { fileURLToPath } from 'node:url';
import { ACTIONS, payloadSchemas } from '#core';
import { statusOf } from '../server/http/errors.js';
import { OPEN, actionOfRoute } from '../server/http/route-actions.js';
import { ROUTES } from '../server/http/routes/index.js';
import { ANSWERS } from './openapi-answers.js';

export const OPENAPI_FILE = new URL('../docs/openapi.json', import.meta.url);

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

function typeNamed(name) {
  if (name.endsWith('?')) return { anyOf: [typeNamed(name.slice(0, -1)), { type: 'null' }] };
  if (name.endsWith('[]')) return { type: 'array', items: typeNamed(name.slice(0, -2)) };
  if (name === 'time') return { type: 'string', format: 'date-time' };
  return name in ANSWERS ? { $ref: `#/components/schemas/${name}` } : { type: name };
}

function answerSchema(fields) {
  const types = Object.fromEntries(fields.split(/\s+/).map((field) => field.split(':')));
  const required = Object.keys(types).filter((name) => !types[name].endsWith('?'));
  return { type: 'object', required, properties: mapValues(types, typeNamed) };
}

function inputSchema({ type, fields, innerType, oneOf, nullable, tests }) {
  // The one field with no type of its own is a command's payload, which depends on its kind.
  if (type === 'mixed') {
    const payloadOf = ([title, schema]) => ({ title, ...inputSchema(schema.describe({})) });
    return { anyOf: Object.entries(payloadSchemas).map(payloadOf) };
  }
  const { min, max } = Object.assign({}, ...tests.map(({ params }) => params));
  return {
    type: nullable ? [type, 'null'] : type,
    ...(oneOf.length > 0 && { enum: oneOf }),
    ...(type === 'number' && { minimum: min, maximum: max }),
    ...(innerType && { items: inputSchema(innerType), minItems: min, maxItems: max }),
    ...(fields && {
      required: Object.keys(fields).filter((name) => !fields[name].optional),
      properties: mapValues(fields, inputSchema),
    }),
  };
}

const BEARER = { type: 'http', scheme: 'bearer' };

const json = (schema) => ({ 'application/json': { schema } });

function responsesOf(route) {
  const { url, body, query, status = 200, answer, contentType, refusals = [] } = route;
  const action = actionOfRoute(route);
  const shape = Array.isArray(answer) ? `${answer[0]}[]` : answer;
  const content = contentType ? { [contentType]: {} } : shape && json(typeNamed(shape));
  const responses = { [status]: { description: STATUS_CODES[status], content } };
  const codes = [
    (body || query) && 'invalid',
    action !== OPEN && 'unauthorized',
    action !== OPEN && action !== 'seeSystem' && 'forbidden',
    url.includes(':') && 'not_found',
    body && 'too_large',
    ...refusals,
    'unavailable',
  ];
  for (const code of codes.filter(Boolean)) {
    const description = [responses[statusOf(code)]?.description, code].filter(Boolean).join(', ');
    responses[statusOf(code)] = { description, content: json(typeNamed('Failure')) };
  }
  return responses;
}

function accessTo(route) {
  const action = actionOfRoute(route);
  if (action === OPEN) return { security: [] };
  const { roles = ['any account'], tokens } = ACTIONS[action];
  return {
    description: `For: ${roles.join(', ')}. API tokens: ${tokens.join(', ') || 'none'}.`,
    security: [{ session: [] }, ...(tokens.length ? [{ apiToken: [] }] : [])],
  };
}

function operationOf(route) {
  const inPath = [...route.url.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const inQuery = Object.entries(route.query?.describe().fields ?? {}).map(([name, field]) => ({
    name,
    in: 'query',
    required: !field.optional,
    schema: inputSchema(field),
  }));
  return {
    summary: route.summary,
    ...accessTo(route),
    parameters: [...inPath, ...inQuery],
    requestBody: route.body && {
      required: !route.body.describe().optional,
      content: json(inputSchema(route.body.describe())),
    },
    responses: responsesOf(route),
  };
}

export function describeApi() {
  const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));
  const paths = {};
  for (const route of ROUTES) {
    const path = route.url.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Hvac Zone Control', version },
    paths,
    components: {
      securitySchemes: { session: BEARER, apiToken: BEARER },
      schemas: mapValues(ANSWERS, answerSchema),
    },
  };
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const { format, resolveConfig } = await import('prettier');
  const options = { ...(await resolveConfig(OPENAPI_FILE)), parser: 'json' };
  writeFileSync(OPENAPI_FILE, await format(JSON.stringify(describeApi()), options));
}
