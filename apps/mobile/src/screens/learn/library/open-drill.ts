import type { AppNavigation } from '../../../types/routes';

export function openDrill(
  navigation: AppNavigation,
  caseIds: readonly string[],
  title: string,
): void {
  navigation.navigate('Drill', { caseIds: caseIds.join(','), title });
}
