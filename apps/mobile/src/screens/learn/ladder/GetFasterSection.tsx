import { ladderRungs, rungProgress, rungTimes, type Rung } from '@cube-timer/core/lessons/ladder';
import { stepId, type Path } from '@cube-timer/core/training';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../flows/app-navigation';
import { AppText } from '../../../ui/AppText';
import { Chip } from '../../../ui/Chip';
import { LinkRow } from '../../../ui/rows';

/** The ladder's rungs, for the Learn page. None is locked. */
export function GetFasterSection({ path: { position, now } }: { path: Path }): ReactElement {
  const navigation = useAppNavigation();
  const progressOf = (rung: Rung): ReactElement => {
    const { done, total, finished } = rungProgress(rung, position);
    const current = rung.id === stepId(now);
    if (finished && !current) return <Chip label="Done" tone="success" />;
    return (
      <>
        {rung.caseIds.length > 0 && (
          <AppText variant="label" tone="muted" tabular>
            {done} of {total}
          </AppText>
        )}
        {current && <Chip label="Now" inverted />}
      </>
    );
  };
  return (
    <View>
      {ladderRungs.map((rung) => (
        <LinkRow
          key={rung.id}
          testID={`rung-${rung.id}`}
          label={rung.title}
          help={rungTimes(rung)}
          trailing={progressOf(rung)}
          onPress={() => navigation.navigate('Rung', { rungId: rung.id })}
        />
      ))}
      <LinkRow
        label="What you know"
        help="Mark whole sets as known"
        onPress={() => navigation.navigate('Placement')}
      />
    </View>
  );
}
