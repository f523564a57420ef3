import assert from 'node:assert/strict';

export const times = (count, work) =>
  Promise.all(Array.from({ length: count }, (_, at) => work(at)));

/** How many answers had each status. */
export const tally = (answers) =>
  answers.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});

export const add = (owner, { serial, pairingCode }, form) =>
  owner.call('POST', '/systems', { serial, pairingCode, name: 'Home', ...form });

export const miscoded = (unit) => ({
  ...unit,
  pairingCode: unit.pairingCode === '000000' ? '000001' : '000000',
});

export const post = (owner, system, kind, payload, more) =>
  owner.call('POST', `/systems/${system.id}/commands`, { kind, payload, ...more });

/** Every page of a system's alarms. */
export async function allAlarms(owner, system) {
  const alarms = [];
  for (let query = ''; ; query = `?before=${alarms.at(-1).id}`) {
    const page = await owner.get(`/systems/${system.id}/alarms${query}`);
    alarms.push(...page);
    if (!page.at(-1)?.clearedAt) return alarms;
  }
}

/** A home with one of everything, and `fill`, which puts its ids into a route's address. */
export async function fullHome(server) {
  const home = await server.home({ raw: true, autoAnswer: true });
  const { owner, unit, system } = home;
  await unit.report({ faults: [{ code: 'E03' }] });
  const ids = {
    systemId: system.id,
    zoneId: system.zones[0].id,
    outletId: system.zones[0].outlets[0].id,
    alarmId: (await owner.stateWhen(system, (state) => state.activeAlarms)).alarms[0].id,
    commandId: (await owner.command(system, 'power', { power: true })).id,
    userId: 'nobody',
    invitationId: 'none',
    tokenId: 'none',
    presetId: (await owner.post(`/systems/${system.id}/presets`, { name: 'Day' })).presets[0].id,
  };
  return {
    ...home,
    fill: (url) => url.replace(/:(\w+)/g, (_, name) => ids[name] ?? assert.fail(name)),
  };
}
