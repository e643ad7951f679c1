import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../flows/app-navigation';
import { eraseAllData } from '../../../flows/erase';
import {
  closeTransfer,
  exportEverything,
  importPickedFile,
  useTransfer,
} from '../../../flows/file-transfer';
import { reportingFailure } from '../../../flows/report-failure';
import { AppText } from '../../../ui/AppText';
import { BottomSheet, ConfirmSheet } from '../../../ui/BottomSheet';
import { Button } from '../../../ui/Button';
import { Column, Inline } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/ProgressBar';
import { LinkRow, RowGroup } from '../../../ui/rows';
import { ImportSummary } from './ImportSummary';

export function DataGroup(): ReactElement {
  const navigation = useAppNavigation();
  const transfer = useTransfer();
  const [confirming, setConfirming] = useState(false);
  const working = transfer.phase === 'working';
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
        <Button
          grow
          icon="share-outline"
          label="Export"
          disabled={working}
          onPress={exportEverything}
        />
        <Button
          grow
          icon="download-outline"
          label="Import"
          disabled={working}
          onPress={importPickedFile}
        />
      </Inline>
      {working ? (
        <Column gap="xs">
          <ProgressBar label={transfer.task} done={Math.round(transfer.share * 100)} total={100} />
          <AppText variant="caption" tone="muted">{`${transfer.task}…`}</AppText>
        </Column>
      ) : (
        <AppText variant="caption" tone="muted">
          Export saves everything as one JSON file. Import adds to what you have, from that file, a
          csTimer export or a Twisty Timer backup.
        </AppText>
      )}
      <Button
        kind="danger"
        label="Erase all data"
        disabled={working}
        onPress={() => setConfirming(true)}
      />

      {transfer.phase === 'imported' && (
        <BottomSheet title="Import finished" onClose={closeTransfer}>
          <ImportSummary report={transfer.report} />
        </BottomSheet>
      )}
      {transfer.phase === 'failed' && (
        <BottomSheet title={transfer.title} onClose={closeTransfer}>
          <AppText role="alert">{transfer.message}</AppText>
          <Button kind="primary" label="OK" onPress={closeTransfer} />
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
        />
      )}
    </RowGroup>
  );
}
