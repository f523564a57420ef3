export const alertCalls = ({ get, post, patch, remove }) => ({
  getAlerts: () => get('/me/alerts'),
  editAlerts: (changes) => patch('/me/alerts', changes),
  startFeed: () => post('/me/alerts/feed', {}),
  stopFeed: () => remove('/me/alerts/feed'),
  startEmail: () => post('/me/alerts/email', {}),
  stopEmail: () => remove('/me/alerts/email'),
  sendTestAlert: (channel) => post('/me/alerts/test', { channel }),

  confirmEmail: (token) => post('/auth/confirm-email', { token }),
  stopEmailByKey: (key) => post('/auth/stop-email', { key }),
  forgotPassword: (email) => post('/auth/forgot', { email }),
  resetPassword: (reset) => post('/auth/reset', reset),
});
