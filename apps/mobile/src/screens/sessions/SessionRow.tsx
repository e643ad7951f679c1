import { formatCount } from '@cube-timer/core/results';
import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useHistoryLoaded, useSessionSolves } from '../../store/records';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';
import { Touchable } from '../../ui/Touchable';

/** With less room than this for the name, at the usual text size, the buttons go under it. */
const NAME_MIN_WIDTH = 130;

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
  const flexBasis = NAME_MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Inline gap="xs" wrap style={styles.row}>
      <Touchable
        onPress={onOpen}
        style={[styles.session, { flexBasis }, current && styles.current]}
      >
        <AppText bold tone={current ? 'onPrimary' : 'text'}>
          {name}
        </AppText>
        <AppText variant="caption" tone={current ? 'onPrimary' : 'muted'}>
          {[current && 'Current', practice && 'Practice', count].filter(Boolean).join(' · ')}
        </AppText>
      </Touchable>
      <Inline gap="xs">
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
    </Inline>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { justifyContent: 'flex-end' },
  session: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    padding: SPACE.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.card,
  },
  current: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
