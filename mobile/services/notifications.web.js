const listeners = new Set();

// Browsers on iPhones have no Notification outside an installed web app.
const permissionOf = (permission = 'denied') =>
  permission === 'default' ? 'undetermined' : permission;

export const notifications = {
  permission: async () => permissionOf(window.Notification?.permission),

  request: async () => permissionOf(await window.Notification?.requestPermission()),

  async show({ title, body, data }) {
    const notification = new window.Notification(title, { body });
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const listener of listeners) listener(data);
    };
  },

  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  openSettings: null,
};
