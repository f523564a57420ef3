// A zone's and an outlet's id begin with their system's, so neither needs a table of its own.
export const zoneIdOf = (systemId, index) => `${systemId}_z${index}`;

export const outletIdOf = (zoneId, index) => `${zoneId}_o${index}`;

export const systemIdOf = (zoneOrOutletId) => zoneOrOutletId.replace(/_z\d+(_o\d+)?$/, '');

// A command's id begins with its source, so any server can tell who waits for an answer.
export const commandIdOf = (source, unique) => `${source}_${unique}`;

export const isCommandFrom = (source, id) => id.startsWith(commandIdOf(source, ''));
