import { SPACE } from '@cube-timer/shared/tokens';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SQUEEZED_HEIGHT, StageRoomContext, useWindowShape } from '../../ui/cube/stage-room';
import { Column } from '../../ui/layout';
import { usePageRoom } from '../../ui/page-room';
import { useReducedMotion } from '../../ui/reduced-motion';

interface ViewerPanesProps {
  intro?: ReactNode;
  stage: ReactNode;
  /** Under the stage, or beside it on a phone held sideways, so that both are in sight. */
  controls?: ReactNode;
  /** How many turns the user has made. Each one brings a stage that is out of sight into view. */
  turns?: number;
  children?: ReactNode;
}

/**
 * Upright on a phone: the words, the cube in the room that they leave, then the rest. Otherwise the
 * cube stands beside them.
 */
export function ViewerPanes({
  intro,
  stage,
  controls,
  turns = 0,
  children,
}: ViewerPanesProps): ReactElement {
  const shape = useWindowShape();
  const wide = shape !== 'upright';
  const sideways = shape === 'sideways';
  const page = usePageRoom();
  const pageHeight = useStore(page, ({ height }) => height);
  const [top, setTop] = useState(0);
  const [introHeight, setIntroHeight] = useState(0);
  const [stageHeight, setStageHeight] = useState(0);
  const stageTop = top + (intro ? introHeight + SPACE.sm : 0);
  const mustScroll = !wide && pageHeight - stageTop < SQUEEZED_HEIGHT;
  const room = wide ? Infinity : pageHeight - (mustScroll ? 0 : stageTop);
  const animated = !useReducedMotion();
  useEffect(() => {
    if (turns > 0 && mustScroll) page.getState().reveal(stageTop + stageHeight, animated);
  }, [turns, mustScroll, stageTop, stageHeight, page, pageHeight, animated]);
  // One tree for both, so that turning a tablet keeps the cube's GL context.
  return (
    <Column
      gap={shape === 'tablet' ? 'xxl' : 'md'}
      onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)}
      style={wide && styles.panes}
    >
      <Column gap="sm" style={wide && styles.pane}>
        {!wide && intro ? (
          <Column
            gap="sm"
            onLayout={({ nativeEvent }) => setIntroHeight(nativeEvent.layout.height)}
          >
            {intro}
          </Column>
        ) : null}
        <Column gap="sm" onLayout={({ nativeEvent }) => setStageHeight(nativeEvent.layout.height)}>
          <StageRoomContext value={room}>{stage}</StageRoomContext>
        </Column>
        {!sideways && controls}
      </Column>
      <Column gap={sideways ? 'sm' : 'md'} style={wide && styles.pane}>
        {sideways && controls}
        {wide && intro}
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  pane: { flex: 1 },
});
