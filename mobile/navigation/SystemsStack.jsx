import { createStackNavigator } from '@react-navigation/stack';
import { ActivityScreen } from '../screens/ActivityScreen';
import { AddSystemScreen } from '../screens/AddSystemScreen';
import { AirScreen } from '../screens/AirScreen';
import { ScheduleScreen } from '../screens/ScheduleScreen';
import { SystemListScreen } from '../screens/SystemListScreen';
import { SystemScreen } from '../screens/SystemScreen';
import { ZoneScreen } from '../screens/ZoneScreen';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator();

// An iPhone's swipe to go back starts at the left edge, where a closed outlet's thumb also is.
const WITH_SLIDERS = { gestureResponseDistance: 16 };

export function SystemsStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="SystemList" component={SystemListScreen} />
      <Stack.Screen name="AddSystem" component={AddSystemScreen} />
      <Stack.Screen name="System" component={SystemScreen} />
      <Stack.Screen name="Zone" component={ZoneScreen} options={WITH_SLIDERS} />
      <Stack.Screen name="Air" component={AirScreen} options={WITH_SLIDERS} />
      <Stack.Screen name="Activity" component={ActivityScreen} />
      <Stack.Screen name="Schedule" component={ScheduleScreen} />
    </Stack.Navigator>
  );
}
