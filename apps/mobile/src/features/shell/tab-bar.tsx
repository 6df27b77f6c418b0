import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Play from 'lucide-react-native/icons/play';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { RADII, TOUCH_TARGET } from '../../ui/theme/metrics';
import { createStyles } from '../../ui/theme/theme';
import { ActiveSessionBar } from '../start/active-session-bar';
import { useStartSheet } from '../start/use-start-sheet';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { openStartSheet, startSheet } = useStartSheet();

  function renderTab(routeName: string, label: string, icon: LucideIcon): ReactNode {
    const isSelected = state.routes[state.index]?.name === routeName;
    return (
      <Pressable
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(routeName)}
        style={styles.tab}
      >
        <Icon icon={icon} size={24} color={isSelected ? 'accent' : 'textTertiary'} />
        <Text variant="label" color={isSelected ? 'textPrimary' : 'textTertiary'} allowFontScaling={false}>
          {label}
        </Text>
      </Pressable>
    );
  }

  return (
    <View>
      <ActiveSessionBar />
      <Row role="tablist" style={[styles.bar, { paddingBottom: Math.max(bottom, 6) }]}>
        {renderTab('index', 'Home', House)}
        {renderTab('history', 'History', CalendarDays)}
        <Pressable aria-label="Start a session" onPress={openStartSheet} style={styles.startButton}>
          <Icon icon={Play} color="onAccent" isFilled />
        </Pressable>
        {renderTab('progress', 'Progress', TrendingUp)}
        {renderTab('coach', 'Coach', MessageCircle)}
      </Row>
      {startSheet}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    paddingTop: 6,
    paddingHorizontal: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, minHeight: 48, gap: 3, alignItems: 'center', justifyContent: 'center' },
  startButton: {
    width: 56,
    height: TOUCH_TARGET,
    marginHorizontal: 10,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
