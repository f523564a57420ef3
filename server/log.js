import pino from 'pino';

// Drivers hang queries and their values on errors, so only these fields are let through.
const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

/**
 * JSON lines, on standard output unless a `destination` with `write(line)` is given. Pino's own
 * stream is no use here: on a full disk it throws, then retries for ever and hears no signal.
 */
export const createLog = (level, destination = process.stdout) =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    destination,
  );
