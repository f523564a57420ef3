/** On the web each screen has an address under /app/, so Back and reload work. */
export const linking = {
  prefixes: [],
  config: {
    path: 'app',
    screens: {
      Welcome: 'welcome',
      Main: {
        screens: {
          Systems: {
            initialRouteName: 'SystemList',
            screens: {
              SystemList: 'systems',
              AddSystem: 'add',
              System: 'systems/:systemId',
              Air: 'systems/:systemId/air',
              Activity: 'systems/:systemId/activity',
              Zone: 'zones/:zoneId',
              Schedule: 'zones/:zoneId/schedule',
            },
          },
          Alarms: 'alarms',
          Settings: 'settings',
        },
      },
    },
  },
};
