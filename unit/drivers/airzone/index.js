import { SECOND } from '#core';
import { connect } from './api.js';
import { plan } from './plan.js';
import { read } from './reading.js';

export const airzone = {
  title: 'Airzone controller',
  port: 3000,
  timeout: 10 * SECOND,
  connect,
  read,
  plan,
};
