const AUTO_SPEED = 0;
const MAX_SPEED = 7;

const allowedSpeeds = ({ speed_values: listed, speeds: highest }) =>
  Array.from({ length: MAX_SPEED + 1 }, (_, speed) => speed).filter((speed) =>
    Array.isArray(listed) ? listed.includes(speed) : speed <= highest,
  );

/** The controller's number for each of our speeds that the fan has. With no fan, none is high. */
export function speedCodesOf(master) {
  const allowed = allowedSpeeds(master);
  const steps = allowed.filter((speed) => speed !== AUTO_SPEED);
  return {
    auto: allowed.includes(AUTO_SPEED) ? AUTO_SPEED : undefined,
    low: steps.length > 1 ? steps[0] : undefined,
    medium: steps.length > 2 ? steps[Math.floor((steps.length - 1) / 2)] : undefined,
    high: steps.at(-1),
  };
}

export const hasFan = (master) => speedCodesOf(master).high !== undefined;

export function speedOf(master) {
  const { speed } = master;
  const { low, high } = speedCodesOf(master);
  if (!hasFan(master) || !Number.isInteger(speed)) return null;
  if (speed === AUTO_SPEED) return 'auto';
  if (speed >= high) return 'high';
  return speed <= low ? 'low' : 'medium';
}
