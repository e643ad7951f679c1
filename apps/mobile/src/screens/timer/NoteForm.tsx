import { NOTE_MAX_CHARS } from '@cube-timer/shared/limits';
import { solveSchema, type Solve } from '@cube-timer/shared/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { editSolve } from '../../flows/timer/edit-solve';
import { deviceClock } from '../../lib/device/clock';
import { records } from '../../store/records';
import { FormField } from '../../ui/FormField';

const TYPING_PAUSE_MS = 600;

const noteResolver = zodResolver(solveSchema.pick({ note: true }));

/** The note saves itself at each pause in the typing and on leaving, so none of it is lost. */
export function NoteForm({ solve }: { solve: Solve }): ReactElement {
  const { control, handleSubmit, getValues, reset, formState } = useForm({
    resolver: noteResolver,
    defaultValues: { note: solve.note },
  });
  const note = useWatch({ control, name: 'note' });
  const { isDirty } = formState;

  const save = handleSubmit(async (typed) => {
    if (!isDirty || !records.find('solve', solve.id)) return;
    if ((await editSolve(solve.id, typed)) && getValues('note') === typed.note) reset(typed);
  });
  const saveLatest = useEffectEvent(() => void save());
  useEffect(() => deviceClock.after(TYPING_PAUSE_MS, saveLatest), [note]);
  useEffect(() => () => saveLatest(), []);

  // A note that a sync or another tab has changed is shown, unless this one is being written.
  const adopt = useEffectEvent((stored: string) => isDirty || reset({ note: stored }));
  useEffect(() => void adopt(solve.note), [solve.note]);

  const state = note === '' ? '' : note === solve.note ? 'Saved. ' : 'Not saved yet. ';
  return (
    <FormField
      control={control}
      name="note"
      label="Note"
      help={`${state}${note.length} of ${NOTE_MAX_CHARS} characters`}
      maxLength={NOTE_MAX_CHARS}
      multiline
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 88, textAlignVertical: 'top' },
});
