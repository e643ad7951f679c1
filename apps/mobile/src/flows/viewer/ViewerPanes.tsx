import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, useIsTablet } from '../../ui/layout';

interface ViewerPanesProps {
  intro?: ReactNode;
  /** The cube and whatever works it. */
  stage: ReactNode;
  children?: ReactNode;
}

/** On a phone: the words, the cube, then the rest. On a tablet the cube stands beside the others. */
export function ViewerPanes({ intro, stage, children }: ViewerPanesProps): ReactElement {
  const wide = useIsTablet();
  // One tree for both, so that turning a tablet keeps the cube's GL context.
  return (
    <Column gap={wide ? 'xxl' : 'md'} style={wide && styles.panes}>
      <Column gap="sm" style={wide && styles.pane}>
        {!wide && intro}
        {stage}
      </Column>
      <Column style={wide && styles.pane}>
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
