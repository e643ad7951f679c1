import { SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../ui/Button';
import { Inline } from '../../ui/layout';
import { HandsFreeSwitch } from './HandsFreeSwitch';
import type { Viewer } from './use-viewer';

export function Transport({ viewer: { playback, handsFree } }: { viewer: Viewer }): ReactElement {
  const { position, turning, playing, finished, send } = playback;
  const main = playing
    ? ({ label: 'Pause', icon: 'pause' } as const)
    : finished
      ? ({ label: 'Play again' } as const)
      : ({ label: 'Play', icon: 'play' } as const);
  return (
    <>
      <Inline>
        <IconButton
          label="Step back"
          icon="play-skip-back"
          kind="outline"
          repeatable
          disabled={position === 0 && turning === null}
          onPress={() => send({ type: 'back' })}
          style={styles.step}
        />
        <Button
          {...main}
          grow
          onPress={() => send({ type: playing ? 'pause' : 'play' })}
          style={styles.main}
        />
        <IconButton
          label="Step forward"
          icon="play-skip-forward"
          kind="outline"
          repeatable
          disabled={finished}
          onPress={() => send({ type: 'forward' })}
          style={styles.step}
        />
        <HandsFreeSwitch handsFree={handsFree} />
      </Inline>
      {handsFree.notice}
    </>
  );
}

const styles = StyleSheet.create({
  main: { paddingHorizontal: SPACE.xs },
  step: { alignSelf: 'stretch', width: '16%' },
});
