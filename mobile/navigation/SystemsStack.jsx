import { createStackNavigator } from '@react-navigation/stack';
import { SystemListScreen } from '../screens/SystemListScreen';
import { lazyScreen } from './lazyScreen';
import { stackOptions } from './stackOptions';

const Stack = createStackNavigator();

// An iPhone's swipe to go back starts at the left edge, where a closed outlet's thumb also is.
const WITH_SLIDERS = { gestureResponseDistance: 16 };

export function SystemsStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="SystemList" component={SystemListScreen} />
      <Stack.Screen name="AddSystem" getComponent={lazyScreen('AddSystemScreen')} />
      <Stack.Screen name="System" getComponent={lazyScreen('SystemScreen')} />
      <Stack.Screen name="Zone" getComponent={lazyScreen('ZoneScreen')} options={WITH_SLIDERS} />
      <Stack.Screen name="Air" getComponent={lazyScreen('AirScreen')} options={WITH_SLIDERS} />
      <Stack.Screen name="Activity" getComponent={lazyScreen('ActivityScreen')} />
      <Stack.Screen name="Schedule" getComponent={lazyScreen('ScheduleScreen')} />
    </Stack.Navigator>
  );
}
