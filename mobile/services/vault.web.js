import { cacheEntry } from './cache';

// A browser has no secure store. The content policy keeps other scripts away from this one.
export const vault = cacheEntry('hvac.session.1');

export const signOuts = cacheEntry('hvac.signOuts.1');
