import { SECOND } from '#core';
import { connect } from './api.js';
import { read } from './reading.js';
import { writesFor } from './writing.js';

export const airzone = {
  title: 'Airzone controller',
  port: 3000,
  timeout: 10 * SECOND,
  connect,
  read,
  writesFor,
};
