import { useEffect, type ReactElement } from 'react';
import { followBadges } from '../flows/badges';
import { offerUpdates } from '../flows/app-updates';
import { AutoSync } from '../components/sync/AutoSync';

/** What runs behind every screen. It starts after the first one is up and the history has loaded. */
export function BackgroundWork(): ReactElement {
  useEffect(() => followBadges(), []);
  useEffect(() => offerUpdates(), []);
  return <AutoSync />;
}
