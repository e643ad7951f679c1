import { randomBytes } from 'node:crypto';
import { sampleHistory } from '@cube-timer/core/testing';
import type { Page } from '@playwright/test';
import { expectAccessible } from '../support/access';
import { openSeeded } from '../support/seed';
import { startServer } from '../support/server';
import { expect, onboard, openTab, test as base } from '../support/test';
import { chooseMode, tapSolve } from '../support/timer';

const PASSWORD = 'sune and antisune';

const test = base.extend<{ username: string; otherDevice: Page }>({
  username: ({ browserName: _ }, provide) => provide(`u${randomBytes(6).toString('hex')}`),
  otherDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

const button = (page: Page, name: string) => page.getByRole('button', { name });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const banner = (page: Page) => shown(page, 'Will sync when online');

/** From the tabs to the Account screen, and through its form. */
async function enter(page: Page, entrance: 'Sign up' | 'Sign in', username: string) {
  if (!page.url().includes('/account')) {
    await openTab(page, 'Settings');
    await button(page, entrance).click();
  }
  await page.getByRole('radio', { name: entrance }).click();
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, entrance).click();
  await expect(shown(page, /^Last synced today/)).toBeVisible();
}

async function expectSolves(page: Page, count: string) {
  if (page.url().includes('/account')) await button(page, 'Back').click();
  await openTab(page, 'Stats');
  await expect(page.getByTestId('solve-count')).toHaveText(new RegExp(`^${count}\\b`));
}

async function openTapTimer(page: Page) {
  await page.goto('/timer');
  await chooseMode(page, 'Tap');
}

const sending = (page: Page, text: string) =>
  page.waitForResponse((reply) => reply.ok() && !!reply.request().postData()?.includes(text));

test('acceptance 10: solves made offline reach a device that synced in the meantime', async ({
  page,
  otherDevice,
  username,
}) => {
  await onboard(page);
  await enter(page, 'Sign up', username);
  await onboard(otherDevice);
  await enter(otherDevice, 'Sign in', username);
  await button(page, 'Back').click();
  await openTab(page, 'Timer');
  await chooseMode(page, 'Tap');

  await page.context().setOffline(true);
  for (let solve = 0; solve < 3; solve++) await tapSolve(page);
  await expect(banner(page)).toBeVisible();

  await openTapTimer(otherDevice);
  await Promise.all([sending(otherDevice, '"solve"'), tapSolve(otherDevice)]);
  await page.context().setOffline(false);
  await expect(banner(page)).toBeHidden();
  await expectSolves(page, '4');
  await otherDevice.reload();
  await expectSolves(otherDevice, '4');
});

test('a running solve hides the banner and holds back the sync', async ({ page, username }) => {
  await onboard(page);
  await enter(page, 'Sign up', username);
  await openTapTimer(page);
  await page.route('/sync', (route) => route.fulfill({ status: 502, body: 'Bad gateway' }));
  await tapSolve(page);
  await expect(banner(page)).toBeVisible();

  await page.getByTestId('clock').tap();
  await expect(page.getByText('Tap to stop')).toBeVisible();
  await expect(banner(page)).toBeHidden();
  await page.unroute('/sync');
  const requests: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && requests.push(request.url()));
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await page.waitForTimeout(2000);
  expect(requests).toEqual([]);
  await Promise.all([sending(page, '"solve"'), page.getByTestId('clock').tap()]);
});

test('signed out, the app asks only for its own files, and not for its network code', async ({
  page,
  server,
}) => {
  const requests: string[] = [];
  page.on('request', (request) => {
    const isSeeding = request.isNavigationRequest() && request.url() === `${server.url}/health`;
    if (!isSeeding) requests.push(`${request.method()} ${request.url()}`);
  });
  await openSeeded(page, '/timer', { badges: true });
  await chooseMode(page, 'Tap');
  await tapSolve(page);
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await openTab(page, 'Settings');
  await button(page, 'Sign up').click();
  await expect(page.getByText(/no recovery/)).toBeVisible();
  await page.waitForTimeout(2000);
  const own = (line: string) =>
    line.startsWith(`GET ${server.url}/`) || /^GET (data|blob):/.test(line);
  expect(requests.filter((line) => !own(line) || /\/(health|engine-)/.test(line))).toEqual([]);
  await expectAccessible(page);
});

test('two tabs share one sign-in, and each sends its solves', async ({
  page,
  otherDevice,
  username,
}) => {
  await onboard(page);
  const tab = await page.context().newPage();
  await openTapTimer(tab);
  await enter(page, 'Sign up', username);
  await openTapTimer(page);
  for (const each of [tab, page, tab]) await tapSolve(each);
  await page.goto('/account');

  await onboard(otherDevice);
  await enter(otherDevice, 'Sign in', username);
  await expect(async () => {
    await otherDevice.goto('/stats');
    await expect(otherDevice.getByTestId('solve-count')).toHaveText(/^3\b/, { timeout: 5000 });
  }).toPass();

  await openTab(tab, 'Settings');
  await expect(button(tab, `Signed in as ${username}`)).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(button(tab, 'Sign up')).toBeVisible();
});

test('an erased device gets its history and goal back at onboarding, from another server', async ({
  page,
  username,
}) => {
  const elsewhere = await startServer();
  const chooseElsewhere = async () => {
    await button(page, 'Change server').click();
    await page.getByLabel('Server address').fill(elsewhere.url);
    await button(page, 'Save').click();
    await expect(button(page, elsewhere.url)).toBeVisible();
  };
  try {
    await openSeeded(page, '/timer', { solves: sampleHistory(1200), profile: { goalMs: 18_000 } });
    await page.goto('/account');
    await chooseElsewhere();
    await enter(page, 'Sign up', username);
    await button(page, 'Back').click();
    await openTab(page, 'Settings');
    await button(page, 'Erase all data').click();
    await page.getByRole('button', { name: 'Erase', exact: true }).click();
    await expect(button(page, 'Continue')).toBeVisible();

    await button(page, 'Sign in').click();
    await chooseElsewhere();
    await page.getByLabel('Username').fill(username);
    await page.getByLabel('Password').fill(PASSWORD);
    await button(page, 'Sign in').last().click();
    await expect(button(page, 'Continue')).toBeHidden();
    await expectSolves(page, '1,?200');
    await openTab(page, 'Settings');
    await expect(page.getByRole('textbox', { name: 'Goal time in seconds' })).toHaveValue('18');
  } finally {
    await elsewhere.stop();
  }
});

test('deleting the account signs out another device, and both keep their solves', async ({
  page,
  otherDevice,
  username,
}) => {
  await openSeeded(page, '/timer', { solves: sampleHistory(5), badges: true });
  await enter(page, 'Sign up', username);
  await onboard(otherDevice);
  await enter(otherDevice, 'Sign in', username);
  await expectAccessible(page);

  await button(page, 'Delete account').click();
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Delete for good').click();
  await expect(page.getByText(/^Account deleted/)).toBeVisible();
  await otherDevice.reload();
  await expect(shown(otherDevice, `The account ${username} no longer exists.`)).toBeVisible();
  for (const device of [page, otherDevice]) await expectSolves(device, '5');
});
