import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ImportButton } from '../../../components/import/ImportButton';
import { BackupWarning } from '../../../components/sync/BackupWarning';
import { openTab, useAppNavigation } from '../../../flows/app-navigation';
import { eraseAllData } from '../../../flows/erase';
import { exportEverything } from '../../../flows/file-export';
import { reportingFailure } from '../../../flows/report-failure';
import { causeOf } from '../../../lib/device/errors';
import { chosenSessionId } from '../../../store/current-session';
import { AppText } from '../../../ui/AppText';
import { BottomSheet, ConfirmSheet } from '../../../ui/BottomSheet';
import { Button } from '../../../ui/Button';
import { Column, Inline } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/ProgressBar';
import { LinkRow, RowGroup } from '../../../ui/rows';

export function DataGroup(): ReactElement {
  const navigation = useAppNavigation();
  const [exportedShare, setExportedShare] = useState<number | null>(null);
  const [exportError, setExportError] = useState<string | null>(null);
  const [confirming, setConfirming] = useState(false);
  const working = exportedShare !== null;

  const runExport = async (): Promise<void> => {
    setExportedShare(0);
    await exportEverything(setExportedShare).catch((error) => setExportError(causeOf(error)));
    setExportedShare(null);
  };
  const openSession = async (id: string): Promise<void> => {
    if (await reportingFailure(chosenSessionId.set(id))) openTab(navigation, 'Stats');
  };

  return (
    <RowGroup label="Data">
      <View>
        <LinkRow
          label="Sessions"
          help="Create, rename, switch or delete"
          onPress={() => navigation.navigate('Sessions')}
        />
      </View>
      <Inline>
        <Button grow icon="share-outline" label="Export" disabled={working} onPress={runExport} />
        <ImportButton grow disabled={working} onOpenSession={openSession} />
      </Inline>
      {working ? (
        <Column gap="xs">
          <ProgressBar label="Exporting" done={Math.round(exportedShare * 100)} total={100} />
          <AppText variant="caption" tone="muted">
            Exporting…
          </AppText>
        </Column>
      ) : (
        <AppText variant="caption" tone="muted">
          Export saves everything as one JSON file. Import adds to what you have, from that file or
          from csTimer, Twisty Timer, CubeTime or CubeDesk.
        </AppText>
      )}
      <Button
        kind="danger"
        label="Erase all data"
        disabled={working}
        onPress={() => setConfirming(true)}
      />

      {exportError !== null && (
        <BottomSheet title="Export failed" onClose={() => setExportError(null)}>
          <AppText role="alert">{exportError}</AppText>
          <Button kind="primary" label="OK" onPress={() => setExportError(null)} />
        </BottomSheet>
      )}
      {confirming && (
        <ConfirmSheet
          title="Erase all data?"
          detail="This removes every solve, session, lesson and setting from this device, and signs you out. Anything that you synced stays on the server. It can’t be undone."
          confirmLabel="Erase"
          onConfirm={() => {
            setConfirming(false);
            void reportingFailure(eraseAllData(), 'Not erased.');
          }}
          onClose={() => setConfirming(false)}
        >
          <BackupWarning />
        </ConfirmSheet>
      )}
    </RowGroup>
  );
}
