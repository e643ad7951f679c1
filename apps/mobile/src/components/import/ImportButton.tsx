import { useState, type ComponentProps, type ReactElement } from 'react';
import { reportingFailure } from '../../flows/report-failure';
import { pickFile } from '../../lib/files/user-files';
import { Button } from '../../ui/Button';
import { lazyPart } from '../../ui/lazy-part';
import type { ImportSheetProps } from './ImportSheet';

const ImportSheet = lazyPart(async () => (await import('./ImportSheet')).ImportSheet);

type ImportButtonProps = ImportSheetProps &
  Partial<Pick<ComponentProps<typeof Button>, 'label' | 'kind' | 'grow' | 'disabled'>>;

/** A browser opens its picker only straight after a press, so the readers load while it is open. */
async function pickAndPreview(): Promise<void> {
  const [picked, { previewFile }] = await Promise.all([
    pickFile(),
    import('../../flows/file-import'),
  ]);
  if (picked) await previewFile(picked);
}

/** The whole of an import, from the picker to the summary. It needs no navigation and no profile. */
export function ImportButton({ onOpenSession, ...button }: ImportButtonProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  return (
    <>
      <Button
        icon="download-outline"
        label="Import"
        {...button}
        onPress={() => {
          void reportingFailure(pickAndPreview(), 'Not imported.');
          setPressed(true);
        }}
      />
      {pressed && <ImportSheet onOpenSession={onOpenSession} />}
    </>
  );
}
