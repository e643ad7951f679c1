import { parseGoal } from '@cube-timer/core/results';
import { useState, type ReactElement } from 'react';
import { reportingFailure } from '../../flows/report-failure';
import { editUserProfile, useUserProfile } from '../../store/user-profile';
import { TextField } from '../../ui/TextField';

interface Draft {
  text: string;
  /** The goal before the typing began. */
  earlierMs: number | null;
  error?: string;
}

/** Saves each valid value as it is typed. A wrong one, such as 400 typed by way of 40, saves nothing. */
export function GoalField(): ReactElement {
  const { goalMs } = useUserProfile();
  const [draft, setDraft] = useState<Draft | null>(null);

  const type = (text: string): void => {
    const earlierMs = draft ? draft.earlierMs : goalMs;
    setDraft({ text, earlierMs });
    const goal = parseGoal(text);
    void reportingFailure(
      editUserProfile({ goalMs: goal.error === undefined ? goal.goalMs : earlierMs }),
    );
  };

  const finish = (): void => {
    if (!draft) return;
    const { error } = parseGoal(draft.text);
    setDraft(error === undefined ? null : { ...draft, error });
  };

  return (
    <TextField
      label="Goal time in seconds"
      help="From 5 to 300. With none, Train aims at the next round time under your average."
      inputMode="decimal"
      returnKeyType="done"
      value={draft?.text ?? (goalMs === null ? '' : String(goalMs / 1000))}
      error={draft?.error}
      onChangeText={type}
      onBlur={finish}
    />
  );
}
