import { test as baseTest, expect } from '@playwright/test';
import { addInspectors } from '@/test/realServer';
import { pressButton } from './app';

export const EMAIL = 'sam@example.com';

const API_PATH_PATTERN = /^\/(auth\/|sync$|account\/)/;

/** The preview's server address is fixed at build time, so its requests are redirected. */
function redirectApiRequests(context, server) {
  return context.route(
    ({ pathname }) => API_PATH_PATTERN.test(pathname),
    (route) => route.continue({ url: server.baseUrl + new URL(route.request().url()).pathname }),
  );
}

/** Each test has a production server of its own; `page` and `otherPage` are two phones. */
export const test = baseTest.extend({
  async server({ baseURL }, provide) {
    // A static import would be compiled to CommonJS, which the server's ES modules cannot be.
    const { startProductionServer } = await import('@/server/test/helpers/productionServer.js');
    const server = addInspectors(await startProductionServer({ CORS_ORIGIN: baseURL }));
    await provide(server);
    await server.stop();
  },
  async page({ page, server }, provide) {
    await redirectApiRequests(page.context(), server);
    await provide(page);
  },
  async otherPage({ browser, server }, provide) {
    const context = await browser.newContext();
    await redirectApiRequests(context, server);
    await provide(await context.newPage());
    await context.close();
  },
});

export async function requestCode(page, email = EMAIL) {
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send me a code');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

export async function verifyEmail(page, server, email = EMAIL) {
  await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(server.getLatestCode(email));
}

/** Completes the open sign-in sheet, for a phone that is asked no question. */
export async function signIn(page, server) {
  await verifyEmail(page, server);
  await pressButton(page, 'Done');
}

export async function listServerNights(server) {
  return (await server.listRecords(EMAIL)).filter(({ type }) => type === 'nightRecord');
}
