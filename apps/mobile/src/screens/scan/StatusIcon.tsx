import { CUBE_BODY_FILL, RADII, STICKER_FILLS } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon';
import { PaletteProvider } from '../../ui/palette';

export type StatusKind = 'wrong' | 'doubt' | 'taken';

export const STATUS_WORDS: Record<StatusKind, string> = {
  wrong: 'highlighted',
  doubt: 'needs a check',
  taken: 'photo taken',
};

const ICONS: Record<StatusKind, IconName> = { wrong: 'alert', doubt: 'help', taken: 'checkmark' };

/** A badge on its parent's corner. It is white on black in both themes, to show on any sticker. */
export function StatusIcon({ kind }: { kind: StatusKind }): ReactElement {
  return (
    <View style={styles.badge}>
      <PaletteProvider dark>
        <Icon name={ICONS[kind]} size={15} />
      </PaletteProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: STICKER_FILLS.W,
    borderRadius: RADII.pill,
    backgroundColor: CUBE_BODY_FILL,
  },
});
