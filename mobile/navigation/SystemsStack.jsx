import { SystemListScreen } from '../screens/SystemListScreen';
import { ActivityScreen } from '../screens/ActivityScreen';
import { AddSystemScreen } from '../screens/AddSystemScreen';
import { AirScreen } from '../screens/AirScreen';
import { JoinScreen } from '../screens/JoinScreen';
import { PeopleScreen } from '../screens/PeopleScreen';
import { ScheduleScreen } from '../screens/ScheduleScreen';
import { SystemScreen } from '../screens/SystemScreen';
import { ZoneScreen } from '../screens/ZoneScreen';
import { createStackNavigator } from './navigators';

const Stack = createStackNavigator();

// An iPhone's swipe to go back starts at the left edge, where a closed outlet's thumb also is.
const WITH_SLIDERS = { gestureResponseDistance: 16 };

export function SystemsStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SystemList" getComponent={() => SystemListScreen} />
      <Stack.Screen name="AddSystem" getComponent={() => AddSystemScreen} />
      <Stack.Screen name="System" getComponent={() => SystemScreen} />
      <Stack.Screen name="Zone" getComponent={() => ZoneScreen} options={WITH_SLIDERS} />
      <Stack.Screen name="Air" getComponent={() => AirScreen} options={WITH_SLIDERS} />
      <Stack.Screen name="Activity" getComponent={() => ActivityScreen} />
      <Stack.Screen name="Schedule" getComponent={() => ScheduleScreen} />
      <Stack.Screen name="People" getComponent={() => PeopleScreen} />
      <Stack.Screen name="Join" getComponent={() => JoinScreen} />
    </Stack.Navigator>
  );
}
