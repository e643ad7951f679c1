import { voiceLocaleName } from '@cube-timer/core/keywords';
import { useState, type ReactElement } from 'react';
import { causeOf } from '../../lib/device/errors';
import { downloadLanguage } from '../../lib/voice/platform';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { refreshVoiceAccess } from '../../flows/voice/access';

type Download = { phase: 'idle' | 'running' | 'later' } | { phase: 'failed'; cause: string };

/** Offers to put the language on the device, so that recognition needs no network. */
export function DownloadLanguage({ locale }: { locale: string }): ReactElement {
  const [download, setDownload] = useState<Download>({ phase: 'idle' });

  async function start(): Promise<void> {
    setDownload({ phase: 'running' });
    try {
      const outcome = await downloadLanguage(locale);
      await refreshVoiceAccess();
      setDownload({ phase: outcome === 'later' ? 'later' : 'idle' });
    } catch (error) {
      setDownload({ phase: 'failed', cause: causeOf(error) });
    }
  }

  const running = download.phase === 'running';
  return (
    <Column gap="xs">
      <Button
        icon="download-outline"
        label={running ? 'Downloading…' : `Download ${voiceLocaleName(locale)}`}
        disabled={running}
        onPress={() => void start()}
      />
      {download.phase === 'failed' ? (
        <AppText role="alert" variant="caption" tone="danger">
          Not downloaded. {download.cause}
        </AppText>
      ) : (
        <AppText role="status" variant="caption" tone="muted">
          {download.phase === 'later'
            ? 'The system is downloading it. Come back when it has finished.'
            : 'Voice then works offline, and no audio leaves this device.'}
        </AppText>
      )}
    </Column>
  );
}
