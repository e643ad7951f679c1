import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../flows/app-navigation';
import { useCoachPlace } from '../../../store/coach-place';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/layout';

/** The two ways to get help with the cube in the learner's hands. */
export function CubeHelp(): ReactElement {
  const navigation = useAppNavigation();
  const coached = useCoachPlace();
  return (
    <Column gap="sm">
      <Button
        label="Stuck? Scan your cube"
        icon="scan-outline"
        onPress={() => navigation.navigate('Scan')}
      />
      <Button
        label={coached ? `Back to the coach, step ${coached.step}` : 'Practise with the coach'}
        icon="cube-outline"
        onPress={() => navigation.navigate('Coach')}
      />
    </Column>
  );
}
