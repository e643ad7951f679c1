import { useState, type ReactElement } from 'react';
import { causeOf } from '../../lib/device/errors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

/** Exports everything. A failure shows under it, since a sheet would cover a toast. */
export function ExportButton({ label }: { label: string }): ReactElement {
  const [exporting, setExporting] = useState(false);
  const [error, setError] = useState<string>();
  const run = async (): Promise<void> => {
    setExporting(true);
    setError(undefined);
    await import('../../flows/file-export')
      .then(({ exportEverything }) => exportEverything())
      .catch((failure) => setError(`Not exported. ${causeOf(failure)}`));
    setExporting(false);
  };
  return (
    <>
      <Button icon="share-outline" label={label} disabled={exporting} onPress={run} />
      {error !== undefined && <Banner tone="danger" text={error} />}
    </>
  );
}
