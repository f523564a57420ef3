/** A zone has a sensor and a target, or an opening in percent: never both. */
export const hasSensor = ({ raw }) => raw.type > 0;

export const isOpen = ({ raw }) => raw.state === 'open';

export const isStopped = ({ info }) => info.state === 'off';
