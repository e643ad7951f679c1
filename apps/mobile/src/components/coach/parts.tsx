import type { Viewpoint } from '@cube-timer/core/playback';
import { SPACE } from '@cube-timer/shared/tokens';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CubePicture } from '../../ui/cube/CubePicture';
import { Column, Inline } from '../../ui/layout';

const RESULT_PICTURE_SIZE = 96;

export function SubHeading({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" aria-level={2} variant="heading">
      {children}
    </AppText>
  );
}

/** A flat cube seen from below is easily taken for one seen from above, so it says which it is. */
export function StillCube(props: ComponentProps<typeof CubePicture>): ReactElement {
  return (
    <View>
      <CubePicture {...props} />
      {props.view === 'bottom' && (
        <AppText
          variant="caption"
          tone="muted"
          centred
          maxFontSizeMultiplier={1.3}
          style={{ width: props.size }}
        >
          From below
        </AppText>
      )}
    </View>
  );
}

/** What the cube looks like once the moves are made. */
export function Afterwards({
  stickers,
  view,
  text,
}: {
  stickers: string;
  view?: Viewpoint;
  text: string;
}): ReactElement {
  return (
    <Card>
      <Inline gap="md">
        <StillCube stickers={stickers} view={view} size={RESULT_PICTURE_SIZE} />
        <Column gap="xs" style={styles.fill}>
          <AppText bold>Afterwards</AppText>
          <AppText>{text}</AppText>
        </Column>
      </Inline>
    </Card>
  );
}

export interface Way {
  label: string;
  onPress: () => void;
}

/** A footer: the way on, beside the way out for someone who is stuck. */
export function ChoiceOfWays({ main, other }: { main: Way; other: Way }): ReactElement {
  return (
    <Inline style={styles.ways}>
      <Button {...other} style={styles.way} />
      <Button {...main} kind="primary" style={styles.way} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  ways: { alignItems: 'stretch' },
  way: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.sm },
});
