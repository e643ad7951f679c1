import { dimStickers } from '@cube-timer/core/cube';
import {
  namePiece,
  pieceAt,
  startingStickers,
  targetFacelets,
  type FindPage,
} from '@cube-timer/core/lessons';
import { useState, type ReactElement } from 'react';
import { Pinned } from '../../../components/viewer/Pinned';
import { ViewerPanes } from '../../../components/viewer/ViewerPanes';
import { Button } from '../../../ui/Button';
import { Cube3D } from '../../../ui/cube/Cube3D';
import type { ExerciseProps } from './exercise-props';

export function FindExercise({
  page,
  intro,
  onVerdict,
  children,
}: ExerciseProps<FindPage>): ReactElement {
  const stickers = startingStickers(page.cube);
  const targets = targetFacelets(page);
  const [found, setFound] = useState<readonly number[]>();
  const choose = (facelet: number): void => {
    const piece = pieceAt(facelet);
    const right = targets.includes(facelet);
    setFound(right ? piece : undefined);
    const text = right ? page.praise : `That is the ${namePiece(stickers, piece)}. Try another.`;
    onVerdict({ right, text });
  };
  const reveal = (): void => {
    setFound(pieceAt(targets[0]));
    const name = namePiece(stickers, pieceAt(targets[0]));
    onVerdict({ right: true, text: `The bright piece is the ${name}. Drag to see all of it.` });
  };
  return (
    <ViewerPanes
      intro={intro}
      turns={Number(found !== undefined)}
      stage={
        <Cube3D
          large
          stickers={found ? dimStickers(stickers, (index) => found.includes(index)) : stickers}
          view={page.cube.view}
          onStickerPress={choose}
        />
      }
    >
      <Pinned>
        <Button label="Show me" icon="bulb-outline" kind="quiet" onPress={reveal} />
      </Pinned>
      {children}
    </ViewerPanes>
  );
}
