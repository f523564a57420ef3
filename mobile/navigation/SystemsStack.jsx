import { createStackNavigator } from '@react-navigation/stack';
import { SystemListScreen } from '../screens/SystemListScreen';
import { later } from './later';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator();

// An iPhone's swipe to go back starts at the left edge, where a closed outlet's thumb also is.
const WITH_SLIDERS = { gestureResponseDistance: 16 };

export function SystemsStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="SystemList" component={SystemListScreen} />
      <Stack.Screen name="AddSystem" getComponent={later('AddSystemScreen')} />
      <Stack.Screen name="System" getComponent={later('SystemScreen')} />
      <Stack.Screen name="Zone" getComponent={later('ZoneScreen')} options={WITH_SLIDERS} />
      <Stack.Screen name="Air" getComponent={later('AirScreen')} options={WITH_SLIDERS} />
      <Stack.Screen name="Activity" getComponent={later('ActivityScreen')} />
      <Stack.Screen name="Schedule" getComponent={later('ScheduleScreen')} />
    </Stack.Navigator>
  );
}
