export const planCalls = ({ get, post, put, remove }) => ({
  getSchedule: (zoneId) => get(`/zones/${zoneId}/schedule`),
  saveSchedule: (zoneId, schedule) => put(`/zones/${zoneId}/schedule`, schedule),
  copySchedule: (zoneId, copy) => post(`/zones/${zoneId}/schedule/copy`, copy),
  addCoolTargets: (id, coolTargetC) => post(`/systems/${id}/cool-targets`, { coolTargetC }),
  setAway: (id, away) => put(`/systems/${id}/away`, away),
  endAway: (id) => remove(`/systems/${id}/away`),
});
