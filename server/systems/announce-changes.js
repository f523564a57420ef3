/** Announces what each commit changed, to this process and to any other. */
export function announceChanges({ events, announce }) {
  events.on('advanced', ({ system, effects, looksTheSame }) => {
    const about = { ownerId: system.ownerId, systemId: system.id };
    if (!looksTheSame) announce({ type: 'state', ...about }, system);
    for (const command of effects.commands)
      announce({ type: 'command', ...about, command }, system);
    for (const alarm of effects.alarms) announce({ type: 'alarm', ...about, alarm }, system);
  });
}
