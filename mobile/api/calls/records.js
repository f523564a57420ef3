export const recordCalls = ({ get, getText, post }) => ({
  listAlarms: (id, before) => get(`/systems/${id}/alarms`, { before }),
  acknowledge: (alarmId) => post(`/alarms/${alarmId}/ack`, {}),
  acknowledgeAll: (id) => post(`/systems/${id}/alarms/ack`, {}),
  getAlarmReport: (alarmId) => get(`/alarms/${alarmId}/report`),
  getHistory: (id, zoneId, range) => get(`/systems/${id}/history`, { zoneId, range }),
  getHistoryCsv: (id, range) => getText(`/systems/${id}/history.csv`, { range }),
  getRuntime: (id, range, zoneId) => get(`/systems/${id}/runtime`, { range, zoneId }),
  getBalance: (id) => get(`/systems/${id}/balance`),
  listActivity: (id, before) => get(`/systems/${id}/activity`, { before }),
});
