import { caseStickers, caseTitle, type AlgCase } from '@cube-timer/core/cases';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { lazyDrawing } from '../lazy-drawing';

const DiagramImage = lazyDrawing(async () => (await import('./DiagramImage')).DiagramImage);

interface CaseDiagramProps {
  algCase: AlgCase;
  size: number;
  /** The case at another angle, such as a setup's. A PLL then has no arrows. */
  stickers?: string;
  /** Beside words that already name the case. */
  decorative?: boolean;
}

export const CaseDiagram = memo(function CaseDiagram({
  algCase,
  size,
  stickers,
  decorative,
}: CaseDiagramProps): ReactElement {
  const words = decorative
    ? { 'aria-hidden': true }
    : ({
        accessible: true,
        role: 'img',
        'aria-label': `Diagram of ${caseTitle(algCase)}. ${algCase.recognition}`,
      } as const);
  return (
    <View testID="case-diagram" {...words} style={{ width: size, height: size }}>
      <DiagramImage
        set={algCase.set}
        stickers={stickers ?? caseStickers(algCase)}
        pattern={stickers === undefined ? algCase.stickerPattern : undefined}
        size={size}
      />
    </View>
  );
});
