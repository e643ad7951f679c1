import type { LaunchOptions } from '@playwright/test';
import { findBrowser } from '../../scripts/find-browser.js';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };

export function launchOptions(extraArgs: string[] = []): LaunchOptions {
  return { executablePath: findBrowser(), args: ['--disable-quic', ...extraArgs] };
}
