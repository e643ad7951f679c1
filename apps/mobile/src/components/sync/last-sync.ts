import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';

export function lastSyncText(lastSyncAt: number | null | undefined): string {
  if (!lastSyncAt) return 'Not synced yet';
  const pattern = isToday(lastSyncAt) ? "'today at' HH:mm" : "d MMM yyyy 'at' HH:mm";
  return `Last synced ${format(lastSyncAt, pattern)}`;
}
