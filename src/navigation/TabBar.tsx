import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '@/hooks/appContext';
import { createThemedStyles } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import type { TabParamList } from './routes';

type TabName = keyof TabParamList;

const ICONS: Record<TabName, { normal: IconName; selected: IconName }> = {
  Circles: { normal: 'view-grid-outline', selected: 'view-grid' },
  Checklist: { normal: 'clipboard-check-outline', selected: 'clipboard-check' },
  Map: { normal: 'map-outline', selected: 'map' },
  Search: { normal: 'magnify', selected: 'magnify' },
  Settings: { normal: 'cog-outline', selected: 'cog' },
};

const MAX_BADGE_COUNT = 999;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasCatalog = useAppStore('catalog', ({ catalog }) => catalog !== null);
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xs) },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            disabled={!hasCatalog && name !== 'Settings'}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon
                name={ICONS[name][isSelected ? 'selected' : 'normal']}
                size={22}
                color={color}
              />
            </View>
            <Text
              variant="micro"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`common.tabs.${name}`)}
            </Text>
            {name === 'Checklist' && hasCatalog && <UnvisitedBadge />}
          </Touchable>
        );
      })}
    </View>
  );
}

function UnvisitedBadge() {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useAppStore('checklistView', state => state.unvisitedCount);
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Text
        aria-label={t('common.unvisitedCount', { count })}
        variant="micro"
        color="onAccent"
        allowFontScaling={false}
      >
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  pill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
  },
  selectedPill: { backgroundColor: colors.accentSoft },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '50%',
    minWidth: 18,
    alignItems: 'center',
    marginLeft: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
