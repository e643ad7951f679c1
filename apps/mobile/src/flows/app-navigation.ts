import { useNavigation } from '@react-navigation/native';
import type { AppNavigation, TabParams } from '../types/routes';

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Closes whatever screens lie over the tabs, and shows this one. */
export function openTab<Name extends keyof TabParams>(
  navigation: AppNavigation,
  screen: Name,
  params?: TabParams[Name],
): void {
  navigation.navigate('Tabs', { screen, params } as StackRoutes['Tabs'], { pop: true });
}
