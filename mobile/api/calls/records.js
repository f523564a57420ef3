export const recordCalls = ({ get, post }) => ({
  listAlarms: (id, before) => get(`/systems/${id}/alarms`, { before }),
  acknowledge: (alarmId) => post(`/alarms/${alarmId}/ack`, {}),
  acknowledgeAll: (id) => post(`/systems/${id}/alarms/ack`, {}),
  getHistory: (id, zoneId, range) => get(`/systems/${id}/history`, { zoneId, range }),
  listActivity: (id, before) => get(`/systems/${id}/activity`, { before }),
});
