import { createHttpClient } from '../api/httpClient';
import { backgroundCheck } from './backgroundCheck';
import { cache } from './cache';
import { network } from './network';
import { notifications } from './notifications';
import { defaultServerUrl } from './serverAddress';
import { signOuts, vault } from './vault';

/** All that the store asks of the device and the network. */
export const deviceServices = {
  backgroundCheck,
  cache,
  createHttpClient,
  defaultServerUrl,
  network,
  notifications,
  signOuts,
  vault,
};
