import type { ReactElement } from 'react';
import { CubePicture } from '../../ui/cube/CubePicture';
import { LinkRow } from '../../ui/rows';

const THUMBNAIL_SIZE = 56;

interface LastCubeRowProps {
  stickers: string;
  /** How far the solve had got. */
  reached: string;
  onPress: () => void;
}

export function LastCubeRow({ stickers, reached, onPress }: LastCubeRowProps): ReactElement {
  return (
    <LinkRow
      label="Carry on with your last cube"
      help={reached}
      leading={<CubePicture stickers={stickers} size={THUMBNAIL_SIZE} label={null} />}
      onPress={onPress}
    />
  );
}
