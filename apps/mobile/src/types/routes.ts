import type { SolveMode } from '@cube-timer/shared/records';
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabParams = {
  Timer: { mode?: SolveMode } | undefined;
  Stats: undefined;
  Learn: undefined;
  Train: undefined;
  Settings: undefined;
};

declare global {
  /** Each file in `navigation/routes` adds its own screens. Parameters are strings, as in a link. */
  interface StackRoutes {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabParams> | undefined;
  }
}

export type StackParams = { [Name in keyof StackRoutes]: StackRoutes[Name] };

export type AppNavigation = NativeStackNavigationProp<StackParams>;

export interface ScreenProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
  navigation: AppNavigation;
}
