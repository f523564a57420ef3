/** The faults that a unit reports. A Map, since a unit may send any text as a code. */
export const UNIT_CODES = new Map(
  Object.entries({
    E01: {
      severity: 'fault',
      title: 'Thermostat link lost',
      message: () => 'The unit cannot reach this room’s thermostat.',
      nextStep: 'Check the thermostat’s batteries or cable. If it stays dark, call your installer.',
    },
    E02: {
      severity: 'fault',
      title: 'Temperature probe faulty',
      message: () => 'The thermostat’s temperature probe gives no usable reading.',
      nextStep: 'Ask your installer to check or replace the probe.',
    },
    E03: {
      severity: 'fault',
      title: 'Indoor unit not responding',
      message: () => 'The zone system has lost its link to the indoor unit.',
      nextStep: 'Check the unit’s breaker. If it is on, call your installer.',
    },
    E04: {
      severity: 'fault',
      title: 'Damper stuck',
      message: () => 'A damper does not move when it is told to.',
      nextStep: 'Check that nothing blocks the outlet, then call your installer.',
    },
    E05: {
      severity: 'fault',
      title: 'Valve stuck',
      message: () => 'The zone valve does not move when it is told to.',
      nextStep: 'Close and open the valve once. If the alarm stays, call your installer.',
    },
    W01: {
      severity: 'warning',
      title: 'Thermostat battery low',
      message: () => 'The thermostat’s battery is nearly empty.',
      nextStep: 'Replace the batteries in the room thermostat.',
    },
    W02: {
      severity: 'warning',
      title: 'Filter due',
      message: () => 'The air filter is due for cleaning.',
      nextStep: 'Clean or replace the filter, then reset the reminder on the wall panel.',
    },
  }),
);

export const unknownCode = (code) => ({
  severity: 'warning',
  title: `Unit reports ${code}`,
  message: () => `The unit reports code ${code} and gives no description.`,
  nextStep:
    'Look the code up in the equipment’s manual. Call your installer and give them the code.',
});
