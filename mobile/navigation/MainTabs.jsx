import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { AlarmNotice } from '../components/shell/AlarmNotice';
import { watchNotificationTaps } from '../store/systemActions';
import { AlarmsScreen } from '../screens/AlarmsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { createBottomTabNavigator } from './navigators';
import { SystemsStack } from './SystemsStack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function MainTabs({ navigation }) {
  const dispatch = useDispatch();
  const openAlarm = useCallback(
    (params) => navigation.navigate('Main', { screen: 'Alarms', params }),
    [navigation],
  );
  useEffect(() => dispatch(watchNotificationTaps(openAlarm)), [dispatch, openAlarm]);

  return (
    <>
      <Tab.Navigator
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Systems" component={SystemsStack} />
        <Tab.Screen name="Alarms" getComponent={() => AlarmsScreen} />
        <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
      </Tab.Navigator>
      <AlarmNotice onOpen={openAlarm} />
    </>
  );
}
