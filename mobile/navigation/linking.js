import { getStateFromPath } from '@react-navigation/native';

const config = {
  path: 'app',
  screens: {
    Welcome: 'welcome',
    ConfirmEmail: 'confirm-email',
    StopEmail: 'stop-email',
    ResetPassword: 'reset-password',
    Main: {
      screens: {
        Systems: {
          initialRouteName: 'SystemList',
          screens: {
            SystemList: 'systems',
            AddSystem: 'add',
            Join: 'join',
            System: 'systems/:systemId',
            Air: 'systems/:systemId/air',
            Activity: 'systems/:systemId/activity',
            People: 'systems/:systemId/people',
            Zone: 'zones/:zoneId',
            Schedule: 'zones/:zoneId/schedule',
          },
        },
        Alarms: 'alarms',
        Settings: 'settings',
      },
    },
  },
};

export const stateAt = (path) => getStateFromPath(path, config);

/** On the web each screen has an address under /app/, so Back and reload work. */
export const linking = { prefixes: [], config };
