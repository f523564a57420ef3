import { holderOf } from '../settings.js';

// Names are kept as they were, so that an entry still reads right after a rename.
const named = (system, setting) => ({
  zoneName: setting.zone && holderOf(system, { zone: setting.zone })?.name,
  outletName: setting.outlet && holderOf(system, setting)?.name,
  field: setting.field,
  value: setting.value,
});

/** `source` is app, schedule, timer, wall or unit. With a `reason` the entry is a failure. */
export function logActivity(context, source, settings, reason = null) {
  context.effects.activity.push({
    systemId: context.system.id,
    at: context.now,
    source,
    status: reason ? 'failed' : 'confirmed',
    reason,
    changes: settings.map((setting) => named(context.system, setting)),
  });
}
