import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { colors, getTint, opacities, radii, shadows, sizes, spacing } from '../constants/theme';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { haptics } from '../services/feedback/haptics';

const TABS = {
  Interpret: { labelKey: 'tabs.interpret', icon: 'mic-outline', selectedIcon: 'mic' },
  Rooms: { labelKey: 'tabs.rooms', icon: 'people-outline', selectedIcon: 'people' },
  Companion: { labelKey: 'tabs.companion', icon: 'sparkles-outline', selectedIcon: 'sparkles' },
  Notes: { labelKey: 'tabs.notes', icon: 'document-text-outline', selectedIcon: 'document-text' },
  Settings: { labelKey: 'tabs.settings', icon: 'settings-outline', selectedIcon: 'settings' },
} as const satisfies Record<string, { labelKey: string; icon: IconName; selectedIcon: IconName }>;

type TabName = keyof typeof TABS;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const { labelKey, icon, selectedIcon } = TABS[name];
  const color = isSelected ? colors.primaryBright : colors.textMuted;
  return (
    <Pressable
      role="tab"
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
      </View>
      <AppText
        variant="captionStrong"
        color={color}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {t(labelKey)}
      </AppText>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) {
    return null;
  }

  function selectTab(index: number) {
    const route = state.routes[index];
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index && !event.defaultPrevented) {
      haptics.select();
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onPress={() => selectTab(index)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    boxShadow: shadows.tabBar,
  },
  tabs: {
    flexDirection: 'row',
    gap: spacing.xxs,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.xs,
  },
  // Tabs start from their content's width, so that a long label takes space from the short ones.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  label: { maxWidth: '100%' },
  pressed: { opacity: opacities.pressed },
  indicator: {
    width: 48,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  selectedIndicator: { backgroundColor: getTint(colors.primary) },
});
