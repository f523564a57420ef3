import { severityOfFault } from './catalogue.js';
import { clear, isActive, raise, sameCause } from './lifecycle.js';

/** Makes the unit's alarms match the faults in its report. */
export function watchFaults(context, reportedFaults) {
  const { system } = context;
  if (reportedFaults.length === 0 && system.faults.length === 0) return;
  const causes = [];
  const faults = [];
  for (const fault of reportedFaults) {
    const zone = system.zones.find(({ index }) => index === fault.zone);
    const cause = {
      origin: 'unit',
      code: fault.code,
      zoneId: zone?.id ?? null,
      severity: severityOfFault(fault),
      evidence: { text: fault.message },
    };
    if (causes.some((other) => sameCause(other, cause))) continue;
    causes.push(cause);
    faults.push({ code: cause.code, zone: fault.zone, severity: cause.severity });
  }
  if (JSON.stringify(faults) !== JSON.stringify(system.faults)) system.faults = faults;
  for (const alarm of system.alarms) {
    const ended = alarm.origin === 'unit' && !causes.some((cause) => sameCause(cause, alarm));
    if (ended && isActive(alarm)) clear(context, alarm);
  }
  for (const cause of causes) raise(context, cause);
}
