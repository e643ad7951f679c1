import { PLACEMENT_ID, isLearnt, likelyKnownSets } from '@cube-timer/core/lessons/ladder';
import type { Path } from '@cube-timer/core/training';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../flows/app-navigation';
import { useUserProfile } from '../../store/user-profile';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';

/** Asks someone who came with cases of their own to say which, until they have. */
export function PlacementPrompt({
  path: { tasks, position },
}: {
  path: Path;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const learntHere = useUserProfile().level === 'never';
  const guessing = likelyKnownSets(position).some((rung) => !isLearnt(rung, position));
  const placed = position.completedLessonIds.has(PLACEMENT_ID);
  if (placed || tasks.length > 0 || (learntHere && !guessing)) return null;
  return (
    <Card
      title="Know some algorithms already?"
      detail={
        guessing
          ? 'For now, your path is a guess from your average. Five answers put it right.'
          : 'Five answers, and your path leaves out what you know.'
      }
    >
      <Button label="Say what I know" onPress={() => navigation.navigate('Placement')} />
    </Card>
  );
}
