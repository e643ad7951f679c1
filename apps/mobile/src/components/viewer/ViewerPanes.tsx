import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWindowShape } from '../../ui/cube/stage-room';
import { Column } from '../../ui/layout';

interface ViewerPanesProps {
  intro?: ReactNode;
  stage: ReactNode;
  /** Under the stage, or beside it on a phone held sideways, so that both are in sight. */
  controls?: ReactNode;
  children?: ReactNode;
}

/** Upright on a phone: the words, the cube, then the rest. Otherwise the cube stands beside them. */
export function ViewerPanes({ intro, stage, controls, children }: ViewerPanesProps): ReactElement {
  const shape = useWindowShape();
  const wide = shape !== 'upright';
  const sideways = shape === 'sideways';
  // One tree for both, so that turning a tablet keeps the cube's GL context.
  return (
    <Column gap={shape === 'tablet' ? 'xxl' : 'md'} style={wide && styles.panes}>
      <Column gap="sm" style={wide && styles.pane}>
        {!wide && intro}
        {stage}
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
