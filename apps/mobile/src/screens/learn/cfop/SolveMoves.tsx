import { notationOf, type CfopPage } from '@cube-timer/core/coach/cfop';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { Column } from '../../../ui/layout';
import { LinkRow } from '../../../ui/rows';

interface SolveMovesProps {
  scramble?: string;
  /** The solve's first page, which says how to hold the cube. */
  first: CfopPage;
  pages: readonly CfopPage[];
  onOpen: (index: number) => void;
}

/** A solve written out as cubers do, to be followed on a real cube. */
export function SolveMoves({ scramble, first, pages, onOpen }: SolveMovesProps): ReactElement {
  return (
    <Column gap="sm">
      {scramble !== undefined && (
        <Card title="Scramble" detail="From solved, with white on top and green in front.">
          <AppText selectable>{scramble}</AppText>
        </Card>
      )}
      <AppText bold>
        {scramble === undefined ? 'From the cube that you scanned' : 'Then turn the cube'}:{' '}
        {first.hold.words.toLowerCase()}
      </AppText>
      <View>
        {pages.map((page, index) => (
          <LinkRow
            key={page.before}
            label={page.title}
            below={
              <AppText bold testID="step-moves">
                {notationOf(page)}
              </AppText>
            }
            onPress={() => onOpen(index)}
          />
        ))}
      </View>
    </Column>
  );
}
