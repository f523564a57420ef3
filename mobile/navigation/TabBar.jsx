import { countOf } from '@hvac-zone-control/core';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { AppText } from '../components/ui/AppText';
import { useIsTablet } from '../hooks/useIsTablet';
import { usePalette } from '../hooks/usePalette';
import { selectGetsAlarms } from '../store/roleSelectors';
import { selectActiveAlarms } from '../store/selectors';
import { radius, size, space } from '../theme';

const ICONS = { Systems: 'home-outline', Alarms: 'bell-outline', Settings: 'cog-outline' };
const CHOSEN_ICONS = { Systems: 'home', Alarms: 'bell', Settings: 'cog' };

export function TabBar({ state, navigation, insets }) {
  const palette = usePalette();
  const isTablet = useIsTablet();
  const alarms = useSelector((store) => selectActiveAlarms(store).length);
  const getsAlarms = useSelector(selectGetsAlarms);

  function open({ key, name }) {
    // The stack of the tab that is already open hears this, and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    // With no parameters, so that Alarms shows all that its badge counts.
    if (name !== state.routes[state.index].name || name === 'Alarms') navigation.navigate(name, {});
  }

  return (
    <View
      role="tablist"
      aria-label="Sections"
      style={[
        styles.bar,
        { marginBottom: insets.bottom },
        isTablet && [
          styles.floating,
          {
            backgroundColor: palette.card,
            boxShadow: palette.shadow,
            marginBottom: insets.bottom + space.gap,
          },
        ],
      ]}
    >
      {state.routes.map((route, position) => {
        if (route.name === 'Alarms' && !getsAlarms) return null;
        const chosen = position === state.index;
        const badge = route.name === 'Alarms' ? alarms : 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={badge ? `${route.name}, ${countOf(badge, 'active alarm')}` : route.name}
            aria-selected={chosen}
            onPress={() => open(route)}
            style={styles.tab}
          >
            <View>
              <Icon
                name={(chosen ? CHOSEN_ICONS : ICONS)[route.name]}
                tone={chosen ? 'accent' : 'text'}
                size={26}
              />
              {badge ? (
                <View style={[styles.badge, { backgroundColor: palette.faultFill }]}>
                  <AppText kind="tag" tone="onFill" allowFontScaling={false} numberOfLines={1}>
                    {badge}
                  </AppText>
                </View>
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: size.tabBar },
  floating: { marginHorizontal: 24, marginTop: space.tight, borderRadius: radius.inset },
  tab: { flex: 1, alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: -6,
    left: 15,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: 9,
  },
});
