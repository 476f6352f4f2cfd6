import { expect, test } from './support/app';
import { addBaby, addBottle } from './support/baby';

async function start(app) {
  await app.start('/baby');
  await addBaby(app);
}

test('each kind of event is logged and totalled, and a repeat bottle takes two taps', async ({
  app
}) => {
  await start(app);
  await addBottle(app, '120', { Note: '<b>sleepy</b>' });
  await app.press('Bottle');
  await app.expectAccessible();
  await app.button('Save').dblclick();
  await app.press('Breast');
  await app.radio('Left').click();
  await app.saveSheet({ Duration: '15' });
  await app.press('Pumped');
  await app.saveSheet({ Amount: '62,5' });
  await app.press('Spit-up');
  await app.saveSheet();
  await app.press('Poop');
  await app.saveSheet({ Count: '2' });

  await expect(
    app.text('4 feeds · 302.5 ml · 15 min · 1 spit-up · 2 poops')
  ).toBeVisible();
  await expect(app.row('Poop × 2')).toBeVisible();
  await expect(app.row('Breast · 15 min · Left')).toBeVisible();
  await expect(app.text('<b>sleepy</b>')).toBeVisible();
  await app.expectAccessible();
});

test('an event is edited, deleted and brought back', async ({ app }) => {
  await start(app);
  await addBottle(app, '120');
  await app.row('Bottle · 120 ml').click();
  await app.saveSheet({ Amount: '90' });
  await app.row('Bottle · 90 ml').click();
  await app.press('Delete');
  await expect(app.text('Nothing logged yet')).toBeVisible();
  await app.press('Undo');
  await expect(app.row('Bottle · 90 ml')).toBeVisible();
});

test('bad input gets a message under its field, and nothing is saved', async ({
  app
}) => {
  await start(app);
  await app.press('Bottle');
  for (const [Amount, message] of [
    ['', 'This is needed.'],
    ['abc', 'Enter a number'],
    ['-1', 'not negative'],
    ['1e9', 'Enter a number'],
    ['20000', 'Enter 10,000 ml or less.']
  ]) {
    await app.fill({ Amount });
    await app.press('Save');
    await expect(app.dialog.getByRole('alert')).toContainText(message);
    await expect(app.field('Amount')).toHaveValue(Amount);
  }
  await app.fill({ Amount: '90', Date: '2999-01-01' });
  await expect(app.dialog.getByRole('alert')).toHaveText(
    'This is in the future.'
  );
  await app.press('Close');
  await expect(app.text('Nothing logged yet')).toBeVisible();
});

test('fluid ounces are shown as typed, and saving in them leaves the ml alone', async ({
  app
}) => {
  const chooseUnit = async unit => {
    await app.setUnit(unit);
    await app.tab('Baby').click();
  };
  await start(app);
  await addBottle(app, '120');
  await chooseUnit('fl oz');
  await app.row('Bottle · 4.06 fl oz').click();
  await app.saveSheet({ Note: 'edited' });
  await chooseUnit('ml');
  await expect(app.row(/Bottle · 120 ml.*edited/)).toBeVisible();
});

test('deleting a baby asks first, and takes only their events', async ({
  app
}) => {
  await start(app);
  await addBottle(app, '120');
  await app.press('Babies');
  await addBaby(app, 'Bo');
  await app.press('Back');
  await addBottle(app, '60');
  await app.press('Babies');
  await app.row(/^Bo /).click();
  await app.press('Delete');
  await expect(app.dialog).toContainText('Their one entry is deleted too.');
  await app.press('Delete');
  await app.press('Back');
  await expect(app.row('Bottle · 120 ml')).toBeVisible();
  await app.openSettings('Sections');
  await expect(app.text(/^1 entry · last/)).toBeVisible();
});

test.describe('in New York, on the night after the clocks went forward', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('today moves on at midnight, and each feed counts on the day that it began', async ({
    app,
    page
  }) => {
    await page.clock.install({ time: '2026-03-08T23:30:00-04:00' });
    await start(app);
    await addBottle(app, '100');
    await page.clock.fastForward('01:00:00');
    await expect(app.text('Monday 9 March')).toBeVisible();
    await expect(app.text(/^1 h( \d min)? ago$|^59 min ago$/)).toBeVisible();

    await addBottle(app, '80');
    await app.press('Breast');
    await app.saveSheet({ Duration: '20', Date: '2026-03-08', Time: '23:50' });
    await expect(app.heading('Today').locator('..')).toHaveText(
      'Today1 feed · 80 ml'
    );
    await expect(app.heading('Yesterday').locator('..')).toHaveText(
      'Yesterday2 feeds · 100 ml · 20 min'
    );
  });
});

test('a first feed opens ready to type, and the summary agrees with the day’s total', async ({
  app
}) => {
  await start(app);
  await app.press('Bottle');
  await expect(app.field('Amount')).toBeFocused();
  await app.saveSheet({ Amount: '120' });
  await app.press('Breast');
  await app.saveSheet({ Duration: '60' });
  await app.openSettings();
  await app.radio('fl oz').click();
  await app.press('Back');
  await app.tab('Baby').click();
  await expect(app.text(/^4\.06 fl oz$/)).toBeVisible();
  await expect(app.text('2 feeds · 4.06 fl oz · 1 h')).toHaveText(/1 h$/);
});

test('refusing to delete a baby returns to their sheet, with what was typed', async ({
  app
}) => {
  await start(app);
  await app.press('Babies');
  await app.row(/^Ada/).click();
  await app.fill({ Name: 'Adaline' });
  await app.press('Delete');
  await app.press('Cancel');
  await expect(app.field('Name')).toHaveValue('Adaline');
});

test('four figures of the summary stand in two straight columns', async ({
  newDevice
}) => {
  const app = await newDevice({ viewport: { width: 320, height: 568 } });
  await start(app);
  await app.press('Breast');
  await app.saveSheet({ Duration: '75' });
  await expect(app.text(/^At breast$/)).toBeVisible();
  const leftOf = async label => (await app.text(label).boundingBox()).x;
  expect(await leftOf(/^At breast$/)).toBe(await leftOf(/^Feeds today$/));
  expect(await leftOf(/^Poops$/)).toBe(await leftOf(/^Milk$/));
});
