import type { AlgCase } from '@cube-timer/core/cases';
import { EDGE_SHAPES } from '@cube-timer/core/lessons/ladder';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { CaseDiagram } from '../../../ui/cases/CaseDiagram';
import { Inline } from '../../../ui/layout';

const DIAGRAM_SIZE = 56;

/** Three OLLs have a second use, in which their corners don't matter. */
export function FirstLookNote({ algCase }: { algCase: AlgCase }): ReactElement | null {
  const shape = EDGE_SHAPES[algCase.id];
  if (!shape) return null;
  return (
    <Card>
      <Inline gap="md">
        <CaseDiagram decorative algCase={algCase} size={DIAGRAM_SIZE} byEdges />
        <AppText variant="label" style={styles.words}>
          In two-look OLL this makes the cross, so ignore the corners. {shape.hold}
        </AppText>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
