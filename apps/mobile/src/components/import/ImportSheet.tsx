import type { ReactElement } from 'react';
import { closeImport, useImport, type ImportState } from '../../flows/file-import';
import { AppText } from '../../ui/AppText';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { ImportPreview } from './ImportPreview';
import { ImportSummary } from './ImportSummary';

export interface ImportSheetProps {
  /** Without it, the summary's sessions lead nowhere. */
  onOpenSession?: (sessionId: string) => void;
}

function titleOf(state: Exclude<ImportState, { phase: 'idle' }>): string {
  if (state.phase === 'working') return `${state.task}…`;
  if (state.phase === 'preview') return `Import from ${state.file.source}`;
  return state.phase === 'imported' ? 'Import finished' : state.title;
}

/** One sheet for every phase, since iOS can't open one while another is closing. */
export function ImportSheet({ onOpenSession }: ImportSheetProps): ReactElement | null {
  const state = useImport();
  if (state.phase === 'idle') return null;
  return (
    <BottomSheet title={titleOf(state)} onClose={() => state.phase !== 'working' && closeImport()}>
      {state.phase === 'working' && (
        <ProgressBar label={state.task} done={Math.round(state.share * 100)} total={100} />
      )}
      {state.phase === 'preview' && <ImportPreview file={state.file} initial={state.sessions} />}
      {state.phase === 'imported' && (
        <ImportSummary report={state.report} onOpenSession={onOpenSession} />
      )}
      {state.phase === 'failed' && (
        <>
          <AppText role="alert">{state.message}</AppText>
          <Button kind="primary" label="OK" onPress={closeImport} />
        </>
      )}
    </BottomSheet>
  );
}
