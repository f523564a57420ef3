import { until } from '../support/wait.js';

const SLOT = { weekday: 1, start: '7:00', end: '00:00', targetC: 21 };
const AWAY = { from: '2099-02-01T08:00', until: '2099-02-09T18:00', heatC: 12 };

/** An owner's session: `call(method, ...args)` is recorded, while `client` is only waited on. */
export async function callEverything({ call, client, raiseFault }) {
  const [{ id, zones }] = await call('listSystems');
  const [first, second] = zones;
  await call('editUser', { tempUnit: 'F' });
  await call('editUser', { tempUnit: 'K' });
  await call('getUser');
  await call('getAlerts');

  await call('editSystem', id, { name: '  Villa ', frostGuard: false });
  await call('editSystem', id, { name: ' ' });
  await call('renameZone', first.id, 'Den');
  await call('renameZone', `${id}_z9`, 'Nowhere');
  await call('renameOutlet', first.outlets[0].id, 'Window');
  await call('getState', 'nothing');

  const change = (targetC) => ({
    kind: 'zones',
    payload: { zones: [{ zoneId: first.id, targetC }] },
  });
  await call('sendCommand', id, change(31));
  const command = await call('sendCommand', id, change(23));
  await until(async () => (await client.getCommand(id, command.id)).status !== 'sent');
  await call('getCommand', id, command.id);

  const { presets } = await call('savePreset', id, 'Evening', false);
  await call('savePreset', id, 'evening', true);
  await call('editPreset', id, presets[0].id, { name: 'Late', overwrite: true, outlets: true });
  await call('deletePreset', id, presets[0].id);

  const { version } = await call('getSchedule', first.id);
  await call('saveSchedule', first.id, { enabled: false, slots: [SLOT], version });
  await call('saveSchedule', first.id, { enabled: false, slots: [], version });
  await call('saveSchedule', first.id, { enabled: false, slots: [SLOT, SLOT] });
  await call('copySchedule', first.id, { zoneIds: [second.id] });
  await call('copySchedule', first.id, { zoneIds: [second.id], versions: { [second.id]: 0 } });
  await call('addCoolTargets', id, 26);
  await call('getSchedule', second.id);
  await call('setAway', id, AWAY);
  await call('setAway', id, { until: '2001-01-01T00:00' });
  await call('endAway', id);

  await raiseFault({ code: 'W01', zone: 1 });
  const alarm = await until(async () => (await client.getState(id)).alarms[0]);
  await call('listAlarms', id);
  await call('getAlarmReport', alarm.id);
  await call('acknowledge', alarm.id);
  await call('acknowledgeAll', id);
  await call('getState', id);

  await call('getHistory', id, first.id, '24h');
  await call('getRuntime', id, '24h');
  await call('getBalance', id);
  await call('listActivity', id);
}
