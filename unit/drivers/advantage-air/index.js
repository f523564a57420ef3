import { SECOND } from '#core';
import { connect } from './api.js';
import { read } from './reading.js';
import { writesFor } from './writing.js';

export const advantageAir = {
  title: 'Advantage Air tablet',
  port: 2025,
  // A large installation takes 6 s over an ordinary read.
  timeout: 20 * SECOND,
  connect,
  read,
  writesFor,
};
