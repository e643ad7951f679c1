import { FIRST_SESSION_ID } from '@cube-timer/core/storage';
import { sampleHistory, sampleSolve } from '@cube-timer/core/testing';
import { readFile } from 'node:fs/promises';
import { openSeeded } from '../support/seed';
import { expect, openTab, test } from '../support/test';

const solvesOf = (...seconds) =>
  seconds.map((time, index) =>
    sampleSolve(index, time === 'DNF' ? { penalty: 'dnf' } : { timeMs: time * 1000 }),
  );
const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

test('acceptance 4: one DNF is dropped from the Ao5, and a second makes it a DNF', async ({
  page,
}) => {
  await openSeeded(page, '/stats', { solves: solvesOf(10, 11, 12, 13, 'DNF') });
  await expect(page.getByTestId('current-ao5')).toHaveText('12.00');
  await expect(page.getByTestId('current-ao12')).toHaveText('—');

  await openTab(page, 'Timer');
  await page.getByRole('radio', { name: 'Tap' }).click();
  await page.keyboard.press('Space');
  await expect(page.getByRole('tab', { name: 'Stats' })).toBeHidden();
  await page.waitForTimeout(600);
  await page.keyboard.press('Space');
  await page.getByRole('radio', { name: 'DNF' }).click();
  await openTab(page, 'Stats');
  await expect(page.getByTestId('solve-count')).toHaveText('6');
  await expect(page.getByTestId('current-ao5')).toHaveText('DNF');
  await expect(page.getByTestId('best-ao5')).toHaveText('12.00');
});

test('acceptance 12: erasing all data returns to onboarding with no sessions', async ({ page }) => {
  await openSeeded(page, '/settings', { solves: sampleHistory(30) });
  await button(page, 'Erase all data').click();
  await button(page, 'Erase').click();
  await expect(page.getByRole('radio', { name: 'Never solved' })).toBeVisible();
  await page.reload();
  await page.getByRole('radio', { name: 'Can solve' }).waitFor();
  const keysLeft = await page.evaluate(async () => {
    const keys = [];
    for (const { name } of await indexedDB.databases()) {
      const opening = indexedDB.open(name);
      await new Promise((resolve) => (opening.onsuccess = resolve));
      for (const store of opening.result.objectStoreNames) {
        const listing = opening.result.transaction(store).objectStore(store).getAllKeys();
        await new Promise((resolve) => (listing.onsuccess = resolve));
        keys.push(...listing.result);
      }
    }
    return keys;
  });
  expect(keysLeft).toEqual([]);
});

test('deleting a solve refreshes the averages, and deleting the last shows the empty state', async ({
  page,
}) => {
  await openSeeded(page, '/stats', { solves: solvesOf(10, 11, 12, 13, 14, 30) });
  await expect(page.getByTestId('current-ao5')).toHaveText('13.00');
  for (let left = 6; left > 0; left--) {
    await button(page, new RegExp(`^Solve ${left}:`)).click();
    await button(page, /^Delete/).click();
    if (left === 6) await expect(page.getByTestId('current-ao5')).toHaveText('12.00');
  }
  await expect(page.getByText('No solves yet — start timing.')).toBeVisible();
  await expect(page.getByTestId('best-single')).toBeHidden();
});

test('a time reads the same in Stats, the list and its detail, also after a restart', async ({
  page,
}) => {
  await openSeeded(page, '/stats', {
    solves: [sampleSolve(0, { timeMs: 16_080 }), sampleSolve(1, { timeMs: 59_997 })],
  });
  await page.reload();
  await expect(page.getByTestId('current-single')).toHaveText('59.99');
  await expect(page.getByTestId('best-single')).toHaveText('16.08');
  await button(page, 'All solves').click();
  await expect(page.getByRole('heading', { name: 'Main' })).toBeVisible();
  await button(page, /^Solve 2: 59.99/).click();
  await expect(
    page.getByText('59.99', { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
});

test('badges are announced when earned, and go with the solve that earned them', async ({
  page,
}) => {
  await openSeeded(page, '/stats', { solves: solvesOf(45, 15) });
  await expect(page.getByText('New badges: First solve, Sub-60, Sub-30, Sub-20')).toBeVisible();
  await button(page, /^Solve 2:/).click();
  await button(page, /^Delete/).click();
  await expect(page.getByRole('img', { name: /^Sub-20: not earned/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Sub-60: earned/ })).toBeVisible();
});

test('sessions are created, renamed, switched and deleted with their solves', async ({ page }) => {
  await openSeeded(page, '/stats', { solves: solvesOf(10, 11) });
  await button(page, 'Session: Main').click();
  await button(page, 'New session').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('<b>Slow</b>');
  await button(page, 'Save').click();
  await expect(button(page, /^<b>Slow<\/b> Current · 0 solves/)).toBeVisible();

  await button(page, 'Rename Main').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Old');
  await button(page, 'Save').click();
  await button(page, /^Old 2 solves/).click();
  await expect(page.getByTestId('solve-count')).toHaveText('2');

  await button(page, 'Session: Old').click();
  await button(page, 'Delete Old').click();
  await expect(page.getByText('the session and its 2 solves')).toBeVisible();
  await button(page, 'Delete').click();
  await button(page, /^<b>Slow<\/b> Current/).waitFor();
  await button(page, 'Delete <b>Slow</b>').click();
  await button(page, 'Delete').click();
  await expect(button(page, /^Main Current · 0 solves/)).toBeVisible();
});

test('a toast leaves the top bar’s Back and Delete free, on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openSeeded(page, '/stats', { solves: solvesOf(10, 11), badges: true });
  await button(page, /^Solve 2:/).click();
  await button(page, /^Delete/).click();
  await button(page, 'Undo').waitFor();
  await button(page, /^Solve 1:/).click();
  // Asked only once, since a click would wait for the toast to leave.
  const isOnTop = (control) => {
    const { x, y, width, height } = control.getBoundingClientRect();
    return control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  };
  for (const name of ['Back', /^Delete/]) {
    expect(await button(page, name).evaluate(isOnTop)).toBe(true);
  }
});

test('closing a sheet asks before it drops what was typed', async ({ page }) => {
  await openSeeded(page, '/sessions');
  const name = page.getByRole('textbox', { name: 'Name' });
  await button(page, 'New session').click();
  await button(page, 'Close').click();
  await expect(name).toBeHidden();

  await button(page, 'New session').click();
  await name.fill('One-handed');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(name).toHaveValue('One-handed');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(name).toBeHidden();
  await expect(button(page, /^One-handed/)).toBeHidden();
});

test('an empty session points to the solves in the others, and keeps the bests in view', async ({
  page,
}) => {
  await openSeeded(page, '/stats', { solves: solvesOf(10, 11), badges: true });
  await button(page, 'Session: Main').click();
  await button(page, 'New session').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Fresh');
  await button(page, 'Save').click();
  await button(page, /^Fresh Current/).click();
  await expect(page.getByText('No solves yet — start timing.')).toBeVisible();
  await expect(page.getByText('2 solves in other sessions')).toBeVisible();
  await expect(page.getByText('10.00')).toBeVisible();
  await button(page, 'Choose a session').click();
  await button(page, /^Main 2 solves/).click();
  await expect(page.getByTestId('solve-count')).toHaveText('2');
});

test('the browser’s back button closes a sheet with the screen that opened it', async ({
  page,
}) => {
  await openSeeded(page, '/stats', { solves: solvesOf(10) });
  await openTab(page, 'Settings');
  await button(page, 'Erase all data').click();
  await page.getByRole('dialog').waitFor();
  await page.goBack();
  await expect(page.getByTestId('solve-count')).toHaveText('1');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('solves whose session is gone show under Recovered, and can be kept', async ({ page }) => {
  await openSeeded(page, '/sessions', {
    solves: [sampleSolve(0, { sessionId: FIRST_SESSION_ID.replace(/1$/, '2') })],
  });
  await button(page, 'Rename Recovered').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Kept');
  await button(page, 'Save').click();
  await expect(button(page, /^Kept .*1 solve$/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Recovered' })).toBeHidden();
});

test('settings are saved as they change, and a wrong goal saves nothing', async ({ page }) => {
  await openSeeded(page, '/settings', { profile: { goalMs: 25_000 } });
  const goal = page.getByRole('textbox', { name: 'Goal time in seconds' });
  await goal.clear();
  await goal.pressSequentially('400');
  await page.getByRole('switch', { name: 'Inspection' }).click();
  await expect(page.getByText('Enter a time from 5 to 300 seconds.')).toBeVisible();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(252, 252, 252)',
  );
  await page.reload();
  await expect(goal).toHaveValue('25');
  await expect(page.getByRole('switch', { name: 'Inspection' })).not.toBeChecked();
});

test('a practice session and a doubtful solve give no personal best or badge', async ({ page }) => {
  const solves = [...solvesOf(45, 15), sampleSolve(2, { timeMs: 80, doubtful: true })];
  await openSeeded(page, '/stats', { solves, badges: true });
  await expect(button(page, 'Personal best Single: 15.00')).toBeVisible();
  await expect(button(page, /^Solve 3: 0.08, Doubtful/)).toBeVisible();

  await button(page, 'Session: Main').click();
  await button(page, 'Counted or practice: Main').click();
  await page.getByRole('radio', { name: 'Practice' }).click();
  await button(page, 'Close').click();
  await button(page, /^Main Current · Practice/).click();
  await expect(page.getByRole('group', { name: 'Personal best Single: —' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Sub-60: not earned/ })).toBeVisible();
  await expect(page.getByTestId('best-single')).toHaveText('15.00');
});

test.describe('with two months of splits', () => {
  const NOW = new Date(2027, 0, 6, 18);
  const solves = [40, 10, 0].flatMap((back) =>
    Array.from({ length: 10 }, (_, index) => {
      const splitsMs = [
        3000,
        (back === 40 ? 11_200 : 10_000) + 20 * index,
        back === 0 ? 4000 : 3000,
        4000,
      ];
      return sampleSolve(100 * back + index, {
        mode: 'voice',
        splitsMs,
        timeMs: splitsMs.reduce((sum, ms) => sum + ms),
        createdAt: new Date(2027, 0, 6 - back, 12, index).getTime(),
      });
    }),
  );

  test.beforeEach(async ({ page }) => {
    await page.clock.setSystemTime(NOW);
    await openSeeded(page, '/stats', { solves, badges: true, profile: { goalMs: 20_000 } });
  });

  test('Stats says how each stage has moved, and opens what to practise', async ({ page }) => {
    const headline = page.getByTestId('stage-headline');
    await expect(headline).toHaveText('F2L is 1.20 s faster than the month before.');
    await expect(page.getByRole('img', { name: /^F2L went from/ })).toContainText('27 Dec 2026');
    await expect(
      page.getByRole('group', { name: /^F2L: Ao12 10.11, Target 9.00, Best 10.00/ }),
    ).toBeVisible();
    await page.getByRole('radio', { name: 'Week' }).click();
    await expect(headline).toHaveText('OLL is 1.00 s slower than the week before.');

    await expect(page.getByTestId('recap-oll')).toHaveText('OLL4.00+1.00');
    await expect(page.getByText(/OLL slipped today/)).toBeVisible();
    await button(page, /^Practise: /).click();
    await expect(page).toHaveURL(/rung\//);
  });

  test('the list sorts by a stage, and a best opens its solves', async ({ page }) => {
    await button(page, 'All solves').click();
    const first = button(page, /^Solve \d/).first();
    await page.getByRole('radio', { name: 'F2L', exact: true }).click();
    await expect(first).toHaveAccessibleName(/^Solve 11:.*F2L 10.00/);
    await button(page, 'Fastest first').click();
    await expect(first).toHaveAccessibleName(/^Solve 10:.*F2L 11.38/);
    await button(page, 'Back').click();

    await button(page, /^Best Ao5:/).click();
    await expect(page.getByTestId('average-time')).toHaveText('20.04');
    await expect(button(page, /trimmed/)).toHaveText([/\(21.38\)/, /\(20.00\)/]);
  });

  test('today’s recap is shared as text and as a picture', async ({ page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await button(page, 'Share today’s recap').click();
    await button(page, 'Copy text').click();
    await page.getByText('Copied.').waitFor();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
      'solves/total: 10/10\nmean: 21.09',
    );
    const download = page.waitForEvent('download');
    await button(page, 'Save picture').click();
    const png = await readFile(await (await download).path());
    expect(png.toString('latin1', 1, 4)).toBe('PNG');
  });
});
