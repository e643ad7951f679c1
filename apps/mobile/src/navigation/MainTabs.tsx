import { RADII, SIZES, SPACE, TYPE_SCALE } from '@cube-timer/shared/tokens';
import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncBanner } from '../components/sync/SyncBanner';
import { TimerScreen } from '../screens/timer/TimerScreen';
import { useAnyClockRunning } from '../store/running-clocks';
import { userProfile } from '../store/user-profile';
import type { TabParams } from '../types/routes';
import { Icon, type IconName } from '../ui/Icon';
import { useIsSideways, useIsTablet } from '../ui/layout';
import type { PagePlace } from '../ui/Page';
import { usePalette } from '../ui/palette';
import { lazyScreen } from './lazy-screen';
import { ScreenFrame } from './ScreenFrame';

const Tab = createBottomTabNavigator<TabParams>();

const TABS: { name: keyof TabParams; icon: IconName; component: ComponentType }[] = [
  { name: 'Timer', icon: 'timer-outline', component: TimerScreen },
  {
    name: 'Stats',
    icon: 'stats-chart-outline',
    component: lazyScreen(async () => (await import('../screens/stats/StatsScreen')).StatsScreen),
  },
  {
    name: 'Learn',
    icon: 'school-outline',
    component: lazyScreen(async () => (await import('../screens/learn/LearnScreen')).LearnScreen),
  },
  {
    name: 'Train',
    icon: 'barbell-outline',
    component: lazyScreen(async () => (await import('../screens/train/TrainScreen')).TrainScreen),
  },
  {
    name: 'Settings',
    icon: 'settings-outline',
    component: lazyScreen(
      async () => (await import('../screens/settings/PreferencesScreen')).PreferencesScreen,
    ),
  },
];

const BAR_HEIGHT = 60;
/** With the tab's own padding, this makes a full touch target. */
const RAIL_ICON_HEIGHT = 34;
/** A phone on its side has no width to spare for the rail's labels. */
const ICON_RAIL_WIDTH = 80;
/** The longest label, at the usual text size. */
const RAIL_LABEL_WIDTH = 60;
const ABOVE_BAR: PagePlace = { edges: ['top', 'left', 'right'] };
const BESIDE_RAIL: PagePlace = { edges: ['top', 'right'] };

interface FrameProps {
  wide: boolean;
  children: ReactNode;
}

/** It hides the bar from outside, so that a start or a stop doesn't render the navigator again. */
function BarFrame({ wide, children }: FrameProps): ReactElement {
  const display = useAnyClockRunning() ? 'none' : 'flex';
  return <View style={{ display, flexDirection: wide ? 'row' : 'column' }}>{children}</View>;
}

function TabFrame({ wide, children }: FrameProps): ReactElement {
  const solving = useAnyClockRunning();
  const focused = useIsFocused();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScreenFrame place={wide && !solving ? BESIDE_RAIL : ABOVE_BAR}>
      {children}
      {focused && <SyncBanner />}
      {(wide || solving) && <View style={{ height: bottom }} />}
    </ScreenFrame>
  );
}

function useBarOptions(wide: boolean): BottomTabNavigationOptions {
  const palette = usePalette();
  const { bottom, left } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const iconsOnly = useIsSideways() && wide;
  const labelGrowth = RAIL_LABEL_WIDTH * Math.max(0, fontScale - 1);
  const width = left + (iconsOnly ? ICON_RAIL_WIDTH : SIZES.rail + labelGrowth);
  const size = wide ? { width, minWidth: width } : { height: BAR_HEIGHT + bottom };
  return {
    headerShown: false,
    tabBarPosition: wide ? 'left' : 'bottom',
    tabBarLabelPosition: wide ? 'beside-icon' : 'below-icon',
    tabBarShowLabel: !iconsOnly,
    tabBarActiveTintColor: palette.onPrimary,
    tabBarActiveBackgroundColor: palette.primary,
    tabBarInactiveTintColor: palette.muted,
    tabBarLabelStyle: { ...TYPE_SCALE[wide ? 'label' : 'caption'], fontFamily: 'System' },
    tabBarIconStyle: wide && { minHeight: RAIL_ICON_HEIGHT },
    // Five labels can't grow and still fit across a phone.
    tabBarAllowFontScaling: wide || fontScale <= 1.2,
    tabBarItemStyle: {
      borderRadius: RADII.control,
      overflow: 'hidden',
      margin: wide ? 0 : SPACE.xs / 2,
    },
    tabBarStyle: { ...size, backgroundColor: palette.page },
  };
}

/** A bottom bar on a phone and a rail on a tablet. Both hide while a clock runs. */
export function MainTabs(): ReactElement {
  const wide = useIsTablet();
  return (
    <Tab.Navigator
      initialRouteName={userProfile().level === 'never' ? 'Learn' : 'Timer'}
      backBehavior="history"
      screenOptions={useBarOptions(wide)}
      tabBar={(props) => (
        <BarFrame wide={wide}>
          <BottomTabBar {...props} />
        </BarFrame>
      )}
      screenLayout={({ children }) => <TabFrame wide={wide}>{children}</TabFrame>}
    >
      {TABS.map(({ name, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={22} tone={focused ? 'onPrimary' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
