import {
  caseStickers,
  caseTitle,
  diagramShapes,
  edgesOnly,
  type AlgCase,
} from '@cube-timer/core/cases';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Painting } from '../painting/Painting';
import { diagramPicture } from './diagram-picture';

interface CaseDiagramProps {
  algCase: AlgCase;
  size: number;
  /** The case at another angle, such as a setup's. A PLL then has no arrows. */
  stickers?: string;
  /** Blanks the corners, as the first look of two-look OLL does. */
  byEdges?: boolean;
  /** Beside words that already name the case. */
  decorative?: boolean;
}

export const CaseDiagram = memo(function CaseDiagram({
  algCase,
  size,
  stickers,
  byEdges,
  decorative,
}: CaseDiagramProps): ReactElement {
  const whole = stickers ?? caseStickers(algCase);
  const shown = byEdges ? edgesOnly(whole) : whole;
  const shapes = diagramShapes(algCase.set, shown, stickers ? undefined : algCase.stickerPattern);
  const words = decorative
    ? { 'aria-hidden': true }
    : ({
        accessible: true,
        role: 'img',
        'aria-label': `Diagram of ${caseTitle(algCase)}. ${algCase.recognition}`,
      } as const);
  return (
    <View testID="case-diagram" {...words} style={{ width: size, height: size }}>
      {/* Keyed, so that a drill never shows the last case under the next one's setup. */}
      <Painting key={shown} width={size} height={size} shapes={diagramPicture(shapes, size)} />
    </View>
  );
});
