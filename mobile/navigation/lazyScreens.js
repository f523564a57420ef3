import { ActivityScreen } from '../screens/ActivityScreen';
import { AddSystemScreen } from '../screens/AddSystemScreen';
import { AirScreen } from '../screens/AirScreen';
import { AlarmsScreen } from '../screens/AlarmsScreen';
import {
  ConfirmEmailScreen,
  ResetPasswordScreen,
  StopEmailScreen,
} from '../screens/mailLinkScreens';
import { ScheduleScreen } from '../screens/ScheduleScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SystemScreen } from '../screens/SystemScreen';
import { ZoneScreen } from '../screens/ZoneScreen';

/** The screens that the app does not start on. */
export const SCREENS = {
  ActivityScreen,
  AddSystemScreen,
  AirScreen,
  AlarmsScreen,
  ConfirmEmailScreen,
  ResetPasswordScreen,
  ScheduleScreen,
  SettingsScreen,
  StopEmailScreen,
  SystemScreen,
  ZoneScreen,
};
