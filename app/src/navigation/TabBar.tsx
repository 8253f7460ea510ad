import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { colors } from '../constants/colors';
import { radii, shadows, TAB_BAR_HEIGHT, TAB_BUTTON_OVERHANG } from '../constants/layout';
import { MAX_FIXED_FONT_SCALE } from '../constants/typography';
import type { TabParamList } from './navigation.types';

// React Native maps the `tab` role to no iOS accessibility trait.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const activeName = state.routeNames[state.index];

  function renderTab(name: keyof TabParamList, icon: IconName): ReactElement {
    const color = name === activeName ? 'primary' : 'textSecondary';
    return (
      <Touchable
        role={TAB_ROLE}
        aria-label={name}
        aria-selected={name === activeName}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon name={icon} size={25} color={color} />
        <AppText
          variant="caption"
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {name}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {renderTab('Today', 'calendar-text')}
      {renderTab('Progress', 'chart-timeline-variant-shimmer')}
      <Touchable
        role={TAB_ROLE}
        aria-label="Log a meal"
        aria-selected={activeName === 'Log'}
        onPress={() => navigation.navigate('Log')}
        style={[styles.tab, styles.raisedTab]}
      >
        <View style={styles.plus}>
          <Icon name="plus" size={28} color="textOnFill" />
        </View>
      </Touchable>
      {renderTab('Coach', 'forum')}
      {renderTab('Settings', 'cog')}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, minHeight: TAB_BAR_HEIGHT, alignItems: 'center', gap: 2 },
  raisedTab: { justifyContent: 'flex-start', marginTop: -TAB_BUTTON_OVERHANG },
  plus: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.accent,
    boxShadow: shadows.raisedButton,
  },
});
