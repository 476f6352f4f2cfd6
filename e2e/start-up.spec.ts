import { drive, expect, test } from './support/app';
import { startWithFeed } from './support/baby';

test('a second browser tab says why it waits, and carries on when the first closes', async ({
  app,
  page,
  context
}) => {
  await startWithFeed(app);
  const second = await context.newPage();
  await second.goto('/baby');
  await expect(
    second.getByText('The logbook is open in another tab')
  ).toBeVisible();
  await page.close();
  await expect(second.getByText('Bottle · 120 ml')).toBeVisible();
});

test('a browser that lost its connection while loading says so, and can try again', async ({
  page,
  context
}) => {
  // Unwatched, since SQLite's worker logs its own failure.
  const app = drive(page);
  await context.route(/sqlite.*\.wasm$/, route => route.abort());
  await page.goto('/');
  await expect(app.text('Check your connection.')).toBeVisible();
  await context.unrouteAll();
  await app.press('Try again');
  await expect(app.button('Continue')).toBeVisible();
});

test('the theme is applied at once and kept', async ({ app, page }) => {
  await app.start('/settings');
  await app.radio('Dark').click();
  await app.restart('/settings');
  await expect(app.heading('Settings')).toHaveCSS(
    'color',
    'rgb(240, 236, 232)'
  );
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.radio('Light').click();
  await expect(app.heading('Settings')).toHaveCSS('color', 'rgb(26, 21, 18)');
});
