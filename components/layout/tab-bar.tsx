import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { mergeClassNames } from '@/lib/theme/merge-class-names';

const TABS = [
  { routeName: 'programs', icon: CalendarCheck },
  { routeName: 'workouts', icon: ListOrdered },
  { routeName: 'index', icon: Timer },
  { routeName: 'history', icon: RotateCcwClock },
  { routeName: 'progress', icon: ChartLine },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            className="flex-1 items-center gap-0.5 pb-1 pt-2"
            onPress={() => navigation.navigate(routeName)}
          >
            <Icon
              icon={icon}
              size={24}
              color={isSelected ? 'accentForeground' : 'mutedForeground'}
            />
            <Text
              variant="label"
              isCompact
              numberOfLines={1}
              className={mergeClassNames(
                'text-[11px] leading-4',
                isSelected ? 'text-accent-foreground' : 'text-muted-foreground',
              )}
            >
              {t(`tabs.${routeName}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
