export * from '../settings.js';
