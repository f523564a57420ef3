import {
  StackActions,
  StackRouter,
  TabRouter,
  createNavigatorFactory,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The web has no transitions, swipes or headers, which are most of what the phones' navigators
// spend on each screen. These use the same routers, and only show the screen that has the focus.

/** Drawn when it is first shown, and kept from then on. */
function Scene({ shown, children }) {
  const [wasShown, setWasShown] = useState(shown);
  if (shown && !wasShown) setWasShown(true);
  if (!wasShown) return null;
  return (
    <View aria-hidden={!shown} style={shown ? styles.shown : styles.hidden}>
      {children}
    </View>
  );
}

const scenesOf = (state, descriptors) =>
  state.routes.map(({ key }, at) => (
    <Scene key={key} shown={at === state.index}>
      {descriptors[key].render()}
    </Scene>
  ));

function StackNavigator(options) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(StackRouter, options);
  useEffect(
    () =>
      navigation.addListener?.('tabPress', () => {
        if (navigation.isFocused() && state.index > 0) navigation.dispatch(StackActions.popToTop());
      }),
    [navigation, state.index],
  );
  return render(scenesOf(state, descriptors));
}

function TabNavigator({ tabBar, ...options }) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, options);
  const insets = useSafeAreaInsets();
  return render(
    <>
      {scenesOf(state, descriptors)}
      {tabBar({ state, navigation, insets })}
    </>,
  );
}

export const createStackNavigator = createNavigatorFactory(StackNavigator);

export const createBottomTabNavigator = createNavigatorFactory(TabNavigator);

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
