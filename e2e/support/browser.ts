import { memoized } from '@cube-timer/core/memo';
import type { CDPSession, LaunchOptions, Page } from '@playwright/test';
import { findBrowser } from '../../scripts/find-browser.js';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };

const LOOPBACK_ONLY = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1';

export function launchOptions(extraArgs: string[] = []): LaunchOptions {
  return { executablePath: findBrowser(), args: ['--disable-quic', LOOPBACK_ONLY, ...extraArgs] };
}

export const SAFE_AREAS = { top: 59, bottom: 34 };

/** One session a page: with a second, Chromium drops the safe areas at the next load. */
export const devtoolsOf = memoized((page: Page): Promise<CDPSession> =>
  page.context().newCDPSession(page),
);

/** Gives the page a notched phone's safe areas. */
export async function addSafeAreas(page: Page): Promise<void> {
  const devtools = await devtoolsOf(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREAS });
}
