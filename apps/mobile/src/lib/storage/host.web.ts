import type { RecordStore } from '@cube-timer/core/storage';
import { logError } from '../device/errors';

// The first release reads the keys in `wrote`, would call today's chunks damaged, and takes any
// message without that list for an erase. So it is sent an empty one.
type TabNews = { wrote: string[]; keys?: string[] } | { erased: true };

/** Keeps the browser's tabs in step, and asks it not to evict the data once there is some. */
export function attachToHost(records: RecordStore): void {
  const channel = new BroadcastChannel('voice-cube-timer');
  const tell = (news: TabNews): void => channel.postMessage(news);
  records.on('wrote', (keys) => tell({ wrote: [], keys }));
  records.on('erased', ({ here }) => here && tell({ erased: true }));
  channel.onmessage = ({ data }: MessageEvent<TabNews>) => {
    ('wrote' in data ? records.refresh(data.keys ?? data.wrote) : records.erase(false)).catch(
      logError,
    );
  };
  const stopAsking = records.on('wrote', () => {
    stopAsking();
    // Only secure pages have a storage manager.
    navigator.storage?.persist().catch(logError);
  });
}
