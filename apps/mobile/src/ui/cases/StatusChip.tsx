import type { CaseStatus } from '@cube-timer/shared/records';
import type { ReactElement } from 'react';
import type { Tone } from '../AppText';
import { Chip } from '../Chip';
import type { Choice } from '../Selector';

const STATUS_LABELS: Record<CaseStatus, string> = {
  new: 'New',
  learning: 'Learning',
  known: 'Known',
};

export const STATUS_CHOICES: Choice<CaseStatus>[] = (['new', 'learning', 'known'] as const).map(
  (value) => ({ value, label: STATUS_LABELS[value] }),
);

const TONES: Record<CaseStatus, Tone> = { new: 'muted', learning: 'warning', known: 'success' };

export function StatusChip({ status }: { status: CaseStatus }): ReactElement {
  return <Chip label={STATUS_LABELS[status]} tone={TONES[status]} />;
}
