import { holderOf } from '../settings.js';

// Names are kept as they were, so that an entry still reads right after a rename.
const named = (system, setting) => ({
  zoneName: setting.zone && holderOf(system, { zone: setting.zone })?.name,
  outletName: setting.outlet && holderOf(system, setting)?.name,
  field: setting.field,
  value: setting.value,
});

/** `source` is a key of `SOURCE_NAMES`, and `by` a person's email. With a `reason` it is a failure. */
export function logActivity(context, { source, by, reason = null, at = context.now }, settings) {
  context.system.activityCount += 1;
  context.effects.activity.push({
    systemId: context.system.id,
    at,
    source,
    ...(by && { by }),
    status: reason ? 'failed' : 'confirmed',
    reason,
    changes: settings.map((setting) => named(context.system, setting)),
  });
}
