import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '../../ui/AppText';

/** Any larger, and a time of over a minute would break in two in its column of a small phone. */
const CELL_MAX_SCALE = 1.4;

export function Cell(props: AppTextProps): ReactElement {
  return <AppText tabular maxFontSizeMultiplier={CELL_MAX_SCALE} {...props} />;
}
