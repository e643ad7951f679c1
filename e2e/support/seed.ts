import { BADGE_RULES } from '@cube-timer/core/achievements';
import { firstRows, type Row } from '@cube-timer/core/storage';
import { openedDevice } from '@cube-timer/core/testing';
import type { Profile, Solve } from '@cube-timer/shared/records';
import type { Page } from '@playwright/test';

export interface Seed {
  profile?: Partial<Profile>;
  solves?: Solve[];
  rows?: Row[];
  /** Holds every badge already, so that no toast announces one. */
  badges?: boolean;
  /** Device values by id. */
  device?: Record<string, unknown>;
}

/** Stores records as the app would have, in a browser that is then past onboarding. */
export async function seedRecords(
  page: Page,
  { profile = {}, solves = [], rows = [], badges, device = {} }: Seed = {},
): Promise<void> {
  const { records, primary } = await openedDevice();
  await records.commit(() => [
    ...firstRows(profile, Date.now()),
    ...solves.map((record): Row => ({ type: 'solve', record, unsent: true })),
    ...Object.entries(device).map(([id, value]) => records.edited('device', { id, value })),
    ...(badges ? BADGE_RULES.map(({ id }) => records.edited('badge', { id, earnedAt: 1 })) : []),
    ...rows,
  ]);
  await page.goto('/health');
  await page.evaluate(
    async (json) => {
      for (const name of ['voice-cube-timer', 'voice-cube-timer-spare']) {
        const opening = indexedDB.open(name, 1);
        opening.onupgradeneeded = () => opening.result.createObjectStore('texts');
        await new Promise((resolve) => (opening.onsuccess = resolve));
        const writing = opening.result.transaction('texts', 'readwrite');
        for (const [key, text] of JSON.parse(json)) writing.objectStore('texts').put(text, key);
        await new Promise((resolve) => (writing.oncomplete = resolve));
        opening.result.close();
      }
    },
    JSON.stringify([...primary.texts]),
  );
}

export async function openSeeded(page: Page, path: string, seed?: Seed): Promise<void> {
  await seedRecords(page, seed);
  await page.goto(path);
}
