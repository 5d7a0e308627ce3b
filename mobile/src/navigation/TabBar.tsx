import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {Text} from '@bhunadi/mobile/src/components/Text';
import {
  colors,
  FIXED_TEXT_MAX_SCALE,
  radii,
  spacing,
} from '@bhunadi/mobile/src/theme';

/** Replaces the default tab bar, whose fixed height clips Indic scripts and enlarged text. */
export const TabBar = ({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode => (
  <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
    {state.routes.map((route, index) => {
      const {title, tabBarIcon} = descriptors[route.key].options;
      const focused = index === state.index;
      const color = focused ? colors.primaryDark : colors.secondaryText;
      return (
        <TouchableRipple
          key={route.key}
          role="tab"
          aria-selected={focused}
          aria-label={title}
          onPress={() => navigation.navigate(route.name)}
          style={styles.tab}>
          <>
            <View
              style={[styles.indicator, focused && styles.focusedIndicator]}>
              {tabBarIcon?.({focused, color, size: 24})}
            </View>
            <Text
              variant={focused ? 'smallLabel' : 'caption'}
              color={color}
              align="center"
              maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}>
              {title}
            </Text>
          </>
        </TouchableRipple>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  indicator: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  focusedIndicator: {backgroundColor: colors.primaryLight},
});
