import { contentFields, editsOf, fieldOf, isSameValue } from '@cube-timer/shared/edits';
import type { Profile } from '@cube-timer/shared/records';
import { STARTING_PROFILE, type RecordStore, type Row } from '../storage';

/**
 * The device values that an export holds and a restore brings back. Never list one that is about
 * this device, an account or the user's voice.
 */
export const RESTORED_DEVICE_VALUES: readonly string[] = [
  'lesson-places',
  'routine-minutes',
  'drill-timing',
  'picked-cases',
  'cross-length',
  'routine-by-voice',
  'drill-hides-names',
  'practice-timing',
  'metronome',
  'quiz-runs',
  'viewer-speed',
  'viewer-read-aloud',
  'voice-options',
];

export function exportedDeviceValues(records: Pick<RecordStore, 'list'>): Record<string, unknown> {
  return Object.fromEntries(
    records
      .list('device')
      .filter(({ id }) => RESTORED_DEVICE_VALUES.includes(id))
      .map(({ id, value }) => [id, value]),
  );
}

const isTable = (value: unknown): value is object =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** What is stored here stays. A table, such as the lesson places, gains the entries that it lacks. */
export function restoredDeviceRows(records: RecordStore, values: Record<string, unknown>): Row[] {
  return RESTORED_DEVICE_VALUES.filter((id) => id in values).flatMap((id) => {
    const local = records.get('device', id);
    const saved = values[id];
    if (!local) return records.edited('device', { id, value: saved });
    if (!isTable(local.value) || !isTable(saved)) return [];
    const value = { ...saved, ...local.value };
    const gains = Object.keys(value).length > Object.keys(local.value).length;
    return gains ? records.edited('device', { id, value }) : [];
  });
}

/** The file's settings fill in those that the user hasn't chosen here. */
export function restoredProfileRows(records: RecordStore, saved: Profile): Row[] {
  const asSaved: Row[] = [{ type: 'profile', record: saved, unsent: true }];
  const local = records.get('profile', saved.id);
  if (!local) return asSaved;
  const isChosen = (field: string): boolean =>
    field in editsOf(local).fieldsAt ||
    !isSameValue(fieldOf(local, field), fieldOf(STARTING_PROFILE, field));
  const restored = contentFields(saved).filter(
    (field) => !isChosen(field) && !isSameValue(fieldOf(local, field), fieldOf(saved, field)),
  );
  if (restored.length === 0) return [];
  // Under the file's own stamps, an old export can't overrule an account's newer settings.
  if (local.updatedAt <= saved.updatedAt && !contentFields(local).some(isChosen)) return asSaved;
  const fields = Object.fromEntries(restored.map((field) => [field, fieldOf(saved, field)]));
  return [records.edited('profile', { ...local, ...fields })];
}
