export type Stage = 'cross' | 'f2l' | 'oll' | 'pll';

export interface Palette {
  page: string;
  card: string;
  text: string;
  muted: string;
  primary: string;
  onPrimary: string;
  surface: string;
  border: string;
  outline: string;
  danger: string;
  success: string;
  warning: string;
  info: string;
  scrim: string;
  stage: Record<Stage, string>;
  onStage: Record<Stage, string>;
}

const INK = '#0A0A0A';

export const LIGHT_PALETTE: Palette = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  text: INK,
  muted: '#707070',
  primary: '#171717',
  onPrimary: '#FAFAFA',
  surface: '#F5F5F5',
  border: '#E5E5E5',
  outline: '#8E8E8E',
  danger: '#E01313',
  success: '#16813E',
  warning: '#9C6506',
  info: '#1167F4',
  scrim: '#00000066',
  stage: { cross: '#3B82F6', f2l: '#0B5345', oll: '#B7810F', pll: '#581C87' },
  onStage: { cross: INK, f2l: '#FFFFFF', oll: INK, pll: '#FFFFFF' },
};

export const DARK_PALETTE: Palette = {
  page: '#000000',
  card: INK,
  text: '#FCFCFC',
  muted: '#A3A3A3',
  primary: '#FAFAFA',
  onPrimary: '#171717',
  surface: '#262626',
  border: '#262626',
  outline: '#6F6F6F',
  danger: '#DD6868',
  success: '#22C55E',
  warning: '#F59E0B',
  info: '#478AF7',
  scrim: '#000000B3',
  stage: { cross: '#93C5FD', f2l: '#10A36F', oll: '#FBBF24', pll: '#A050F5' },
  onStage: { cross: INK, f2l: INK, oll: INK, pll: INK },
};

/** The same in both themes, and still distinct under protan, deutan and tritan vision. */
export const STICKER_FILLS = {
  W: '#FFFFFF',
  Y: '#FFE600',
  G: '#22C58B',
  B: '#1560F0',
  R: '#C00D12',
  O: '#FA6A00',
} as const;

export const CUBE_BODY_FILL = INK;
export const BLANK_STICKER_FILL = '#5C5C5C';
