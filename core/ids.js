// A zone's and an outlet's id begin with their system's, so neither needs a table of its own.
export const zoneIdOf = (systemId, index) => `${systemId}_z${index}`;

export const outletIdOf = (zoneId, index) => `${zoneId}_o${index}`;

export const systemIdOf = (zoneOrOutletId) => zoneOrOutletId.replace(/_z\d+(_o\d+)?$/, '');
