import type { Colour } from '../cube';
import {
  blankDraft,
  isBlank,
  draftFromPhotos,
  withRetake,
  withStickers,
  type CubeDraft,
} from './draft';
import { SCAN_VIEWS, inViewOrder } from './scan-order';
import type { FacePhotos } from './photo-warning';
import type { Rgb } from './shades';
import { judgeStickers, type PhysicalFault } from './verdict';

export type ScanStage =
  | {
      name: 'camera';
      photos: FacePhotos;
      view: number;
      /** The view before was just taken, so the cube has one known turn to make. */
      turning: boolean;
      /** The colours so far, which Back returns to. They stand until new photos replace them. */
      draft?: CubeDraft;
      /** This one photo will correct the draft. */
      retake?: boolean;
    }
  | { name: 'grid'; draft: CubeDraft; view?: number }
  | { name: 'rescan-offer' | 'repair'; draft: CubeDraft; fault: PhysicalFault }
  | { name: 'outcome'; draft: CubeDraft };

export type ScanEvent =
  | { type: 'photo'; colours: Rgb[] }
  | { type: 'aim'; view: number }
  | { type: 'edit'; draft: CubeDraft }
  | { type: 'confirm'; stickers: string }
  | { type: 'by-hand'; lastLayer?: Colour }
  | { type: 'rescan' | 'repair' | 'back' };

export type CameraStage = Extract<ScanStage, { name: 'camera' }>;

export const FIRST_STAGE: CameraStage = {
  name: 'camera',
  photos: SCAN_VIEWS.map(() => undefined),
  view: 0,
  turning: false,
};

function afterPhoto(stage: CameraStage, colours: Rgb[]): ScanStage {
  const { photos: before, view, draft, retake } = stage;
  if (draft && retake) return { name: 'grid', draft: withRetake(draft, view, colours), view };
  const photos = before.map((photo, at) => (at === view ? colours : photo));
  if (photos.every((photo) => photo !== undefined)) {
    return { name: 'grid', draft: draftFromPhotos(photos) };
  }
  const next = photos.indexOf(undefined);
  return { ...stage, photos, view: next, turning: next === view + 1 };
}

function aimedAt(stage: ScanStage, view: number): ScanStage {
  if (stage.name === 'camera') return { ...stage, view, turning: false };
  if (stage.name !== 'grid') return stage;
  const { draft } = stage;
  const photos = inViewOrder(draft.squares).map((all) =>
    all.flatMap(({ sample }) => (sample ? [sample] : [])),
  );
  return { name: 'camera', photos, view, turning: false, draft, retake: true };
}

function confirmed(stage: ScanStage, stickers: string): ScanStage {
  const verdict = judgeStickers(stickers);
  if (verdict.kind === 'mistake' || !stage.draft) return stage;
  const draft = withStickers(stage.draft, verdict.stickers);
  if (verdict.kind === 'legal') return { name: 'outcome', draft };
  // A cube that fell apart can have a second fault, and its colours are not in question by then.
  return { name: stage.name === 'repair' ? 'repair' : 'rescan-offer', draft, fault: verdict.fault };
}

/** Whether leaving now would lose photos or colours that have led to no answer yet. */
export function holdsWork(stage: ScanStage): boolean {
  if (stage.name === 'camera') return stage.draft !== undefined || stage.photos.some(Boolean);
  return stage.name !== 'outcome' && !isBlank(stage.draft);
}

/** Whether going back to the earlier colours would lose photos of a scan that was started again. */
export function backLosesPhotos(stage: ScanStage): boolean {
  return stage.name === 'camera' && !stage.retake && stage.photos.some(Boolean);
}

/** Where Back leads within the scan, if it doesn't leave it. */
export function stageBefore(stage: ScanStage): ScanStage | undefined {
  if (stage.name === 'grid') return holdsWork(stage) ? undefined : FIRST_STAGE;
  if (!stage.draft) return undefined;
  const view = stage.name === 'camera' && stage.retake ? stage.view : undefined;
  return { name: 'grid', draft: stage.draft, view };
}

export function reduceScan(stage: ScanStage, event: ScanEvent): ScanStage {
  switch (event.type) {
    case 'photo':
      return stage.name === 'camera' ? afterPhoto(stage, event.colours) : stage;
    case 'aim':
      return aimedAt(stage, event.view);
    case 'edit':
      return { name: 'grid', draft: event.draft };
    case 'confirm':
      return confirmed(stage, event.stickers);
    case 'by-hand':
      return { name: 'grid', draft: stage.draft ?? blankDraft(event.lastLayer) };
    case 'rescan':
      return { ...FIRST_STAGE, draft: stage.draft };
    case 'repair':
      return stage.name === 'rescan-offer' ? { ...stage, name: 'repair' } : stage;
    case 'back':
      return stageBefore(stage) ?? stage;
  }
}
