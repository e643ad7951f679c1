import { setTimeout as sleep } from 'node:timers/promises';
import { sampleHistory, sampleSolve } from '@cube-timer/core/testing';
import { openSeeded, seedRecords } from '../support/seed';
import { storedText } from '../support/timer';
import { button, role, testId } from './support/tab';
import { expect, test } from './support/test';

const solveCount = (count) => ({ ...testId('solve-count'), name: new RegExp(`^${count}$`) });

async function tapSolve(tab) {
  await tab.press(testId('clock'));
  await tab.see({ selector: 'body', name: /Tap to stop/ });
  // A touch within half a second of the start does nothing.
  await sleep(600);
  await tab.press(testId('clock'));
  return tab.see(testId('result-time'));
}

test('a new user times a solve, which is kept over a reload and offline', async ({ tab }) => {
  await tab.goto('/');
  await tab.press(role('radio', /Can solve/));
  await tab.press(button(/^Continue$/));
  await tab.press(role('radio', /^Tap$/));
  const time = await tapSolve(tab);
  await tab.reload();
  await tab.press(role('tab', /Stats/));
  await tab.see(solveCount(1));
  await tab.see({ selector: 'body', name: new RegExp(time) });

  await tab.waitForFunction('navigator.serviceWorker.controller !== null');
  tab.goOffline();
  await tab.reload();
  await tab.see(solveCount(1));
  await tab.press(role('tab', /Timer/));
  await tapSolve(tab);
  await tab.press(role('tab', /Learn/));
  await tab.see(button(/Scan/));
  await tab.press(role('tab', /Stats/));
  await tab.see(solveCount(2));
});

test('Stats gives the average and draws its charts', async ({ tab }) => {
  const solves = [11, 12, 14, 16, 30].map((seconds, index) =>
    sampleSolve(index, { timeMs: seconds * 1000 }),
  );
  await openSeeded(tab, '/stats', { solves, badges: true });
  await tab.see({ ...testId('current-ao5'), name: /14\.00/ });
  await tab.waitForFunction(() =>
    [...document.querySelectorAll('canvas')].some(
      (canvas) =>
        Math.min(canvas.width, canvas.height) > 100 &&
        canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data.some(Boolean),
    ),
  );
});

// WebKit keeps the page that was left, with its transactions open, in its back/forward cache.
test('a solve is kept after leaving a page that was still reading', async ({ tab }) => {
  await seedRecords(tab, {
    solves: sampleHistory(10_000),
    badges: true,
    device: { timerMode: 'tap' },
  });
  // Keeps a read of the history going for as long as the page is shown, whatever the disk's speed.
  await tab.addInitScript(`if (location.pathname === '/stats') {
    const get = IDBObjectStore.prototype.get;
    let solveReads = 0;
    IDBObjectStore.prototype.get = function (key) {
      const request = get.call(this, key);
      const readAgain = (event) => {
        event.stopImmediatePropagation();
        window.isReading = true;
        get.call(this, key).onsuccess = readAgain;
      };
      if (key.startsWith('solve.') && ++solveReads === 10) request.onsuccess = readAgain;
      return request;
    };
  }`);
  await tab.goto('/stats');
  await tab.waitForFunction('window.isReading');
  await tab.goto('/timer');
  await tapSolve(tab);
  await tab.reload();
  await tab.press(role('tab', /Stats/));
  await tab.see(solveCount('10,001'));
});

test('erasing works while a page that was left still has the store open', async ({ tab }) => {
  await openSeeded(tab, '/stats', { solves: [sampleSolve(0, { note: 'private' })], badges: true });
  await tab.see(solveCount(1));
  await tab.goto('/settings');
  await tab.press(button(/Erase all data/));
  await tab.press({ selector: '[aria-modal] [role="button"]', name: /^Erase/ });
  await tab.see(button(/^Continue$/));
  await tab.press(role('radio', /Can solve/));
  await tab.press(button(/^Continue$/));
  await tab.see(role('tab', /Timer/));
  expect(await storedText(tab)).not.toContain('private');
});
