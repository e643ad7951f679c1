import { expectAccessible } from '../support/access';
import { devtoolsOf } from '../support/browser';
import { framesDrawn, watchGraphics } from '../support/graphics';
import { SCREEN_PATHS, TOUR_SOLVES, openScreen } from '../support/screens';
import { seedRecords } from '../support/seed';
import { expect, test } from '../support/test';

const CONTROLS =
  'button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab], [role=checkbox], [role=slider]';

/** Controls that a thumb could miss, and whatever runs off the side. */
function misfits(page) {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls.flatMap((control) => {
        const { width, height, right } = control.getBoundingClientRect();
        const fits = Math.min(width, height) >= 43.5 && right <= innerWidth + 1;
        return fits ? [] : `${control.ariaLabel ?? control.textContent}: ${width} × ${height}`;
      }),
    );
}

for (const [name, use] of Object.entries({
  'a small phone, light': { viewport: { width: 360, height: 640 } },
  'a tablet, dark': { viewport: { width: 1024, height: 768 }, colorScheme: 'dark' },
})) {
  test.describe(`on ${name}`, () => {
    test.use({ ...use, contextOptions: { reducedMotion: 'reduce' } });

    test('onboarding is accessible', async ({ page }) => {
      await openScreen(page, '/');
      await page.getByRole('radio', { name: 'Can solve' }).click();
      await expectAccessible(page);
      expect(await misfits(page)).toEqual([]);
    });

    for (const path of SCREEN_PATHS) {
      test(`${path} is accessible`, async ({ page }) => {
        await seedRecords(page, { solves: TOUR_SOLVES, badges: true });
        await openScreen(page, path);
        await expectAccessible(page);
        expect(await misfits(page)).toEqual([]);
      });
    }
  });
}

test.describe('once installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('every screen opens with the network off, and none asks another origin for anything', async ({
    page,
    context,
    baseURL,
  }) => {
    test.slow();
    const origins = new Set();
    const failed = [];
    context.on(
      'request',
      (request) =>
        /^(blob|data):/.test(request.url()) || origins.add(new URL(request.url()).origin),
    );
    // A violation of the content security policy is a request that never shows as one.
    page.on(
      'console',
      (message) => /Content Security Policy/.test(message.text()) && failed.push(message.text()),
    );
    await watchGraphics(page);
    await seedRecords(page, { solves: TOUR_SOLVES });
    await page.goto('/');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const devtools = await devtoolsOf(page);
    const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

    await devtools.send('Network.clearBrowserCache');
    await context.setOffline(true);
    page.on(
      'requestfailed',
      (request) => request.failure().errorText.includes('ABORTED') || failed.push(request.url()),
    );
    for (const path of SCREEN_PATHS) {
      await openScreen(page, path);
      await expect(page.getByText('Something went wrong')).toBeHidden();
      if (path.startsWith('/lesson')) await expect.poll(() => framesDrawn(page)).toBeGreaterThan(0);
      if (path === '/stats') await expect(page.getByTestId('painting')).toHaveCount(3);
    }
    expect([[...origins], failed]).toEqual([[baseURL], []]);
  });
});
