import { expect, onboard, openTab, test } from '../support/test';

test('onboarding is asked once, and the browser’s back button retraces the tabs', async ({
  page,
}) => {
  await onboard(page);
  await openTab(page, 'Settings');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Timer' })).toBeVisible();
});

test('a screen opened by its address has a way back', async ({ page }) => {
  await onboard(page);
  await page.goto('/sessions');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Timer' })).toBeVisible();
});

test('the first load stays light enough for a slow network', async ({ request }) => {
  const page = await (await request.get('/')).text();
  let bytes = 0;
  for (const [path] of page.matchAll(/\/assets\/[^"]+/g)) {
    const reply = await request.head(path, { headers: { 'accept-encoding': 'br' } });
    bytes += Number(reply.headers()['content-length']);
  }
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(240_000);
});

test('the first load is served with the hint to compile it ahead, where Chromium looks for it', async ({
  request,
}) => {
  const paths = (await (await request.get('/')).text()).match(/\/assets\/[^"]+\.js/g) ?? [];
  expect(paths.length).toBeGreaterThan(1);
  for (const path of paths) {
    const [firstLine] = (await (await request.get(path)).text()).split('\n', 1);
    expect(firstLine).toBe('//# allFunctionsCalledOnLoad');
  }
});

test('icons are drawn in their own font', async ({ page }) => {
  await onboard(page);
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map((font) => [font.family, font.status])))
    .toEqual([['ionicons', 'loaded']]);
});
