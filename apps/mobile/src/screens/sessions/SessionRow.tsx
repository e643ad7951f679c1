import { formatCount } from '@cube-timer/core/results';
import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { useHistoryLoaded, useSessionSolves } from '../../store/records';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';
import { Touchable } from '../../ui/Touchable';

interface SessionRowProps {
  id: string;
  name: string;
  current?: boolean;
  practice?: boolean;
  onOpen: () => void;
  /** Left out for recovered solves, which have no session to set. */
  onChooseKind?: () => void;
  onRename: () => void;
  onDelete: () => void;
}

export function SessionRow({
  id,
  name,
  current,
  practice,
  onOpen,
  onChooseKind,
  onRename,
  onDelete,
}: SessionRowProps): ReactElement {
  const styles = useStyles();
  const { solves } = useSessionSolves(id);
  const count = useHistoryLoaded() ? formatCount(solves.length, 'solve') : 'Counting…';
  return (
    <Inline gap="xs">
      <Touchable onPress={onOpen} style={[styles.session, current && styles.current]}>
        <AppText bold tone={current ? 'onPrimary' : 'text'}>
          {name}
        </AppText>
        <AppText variant="caption" tone={current ? 'onPrimary' : 'muted'}>
          {[current && 'Current', practice && 'Practice', count].filter(Boolean).join(' · ')}
        </AppText>
      </Touchable>
      {onChooseKind && (
        <IconButton
          label={`Counted or practice: ${name}`}
          icon="options-outline"
          onPress={onChooseKind}
        />
      )}
      <IconButton label={`Rename ${name}`} icon="create-outline" onPress={onRename} />
      <IconButton label={`Delete ${name}`} icon="trash-outline" onPress={onDelete} />
    </Inline>
  );
}

const useStyles = themedStyles((palette) => ({
  session: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    padding: SPACE.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.card,
  },
  current: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
