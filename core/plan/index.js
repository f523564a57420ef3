export { awaySchema } from '../schemas/away.js';
