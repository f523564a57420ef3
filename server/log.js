import pino from 'pino';

// Drivers hang queries and their values on errors, so only these fields are let through.
const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

/** JSON lines, on standard output unless a `destination` with `write(line)` is given. */
export const createLog = (level, destination) =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    destination,
  );
