import { expect, test } from './support/app';
import {
  addDrink,
  addFood,
  addPerson,
  addSupplement,
  expectKcal,
  KCAL,
  saveEntry,
  startEntry
} from './support/nutrition';

/** My day has 300 kcal, and Nan's, which is in view, has 100. */
async function start(app) {
  await app.start('/nutrition');
  await addFood(app);
  await addPerson(app);
  await expectKcal(app, 0);
  await addFood(app, { Name: 'Soup', Amount: '50' });
}

test('a person’s food, drinks and supplements count only on their own day', async ({
  app
}) => {
  await start(app);
  await addDrink(app);
  await addSupplement(app);
  await expectKcal(app, 100);
  await expect(app.row('Supplements 1 taken')).toBeVisible();
  await app.expectAccessible();
  await app.radio('Me').click();
  await expectKcal(app, 300);
  await expect(app.row('Drinks 0 ml')).toBeVisible();
  await app.row('Supplements 0 taken').click();
  await expect(app.text('No supplements logged yet.')).toBeVisible();
  await app.radio('Nan').click();
  await expect(app.row('Iron 14 mg')).toBeVisible();
});

test('a person is renamed, and deleting them asks first and takes only their logs', async ({
  app
}) => {
  await start(app);
  await addSupplement(app);
  await app.press('People');
  await app.expectAccessible();
  await app.press('Edit Nan');
  await app.expectAccessible();
  await app.saveSheet({ Name: 'Nana' });
  await app.press('Edit Nana');
  await app.press('Delete');
  await expect(app.dialog).toContainText('Their 2 entries are deleted too.');
  await app.press('Delete');
  await expect(app.text('Add someone')).toBeVisible();
  await app.press('Back');
  await expectKcal(app, 300);
  await app.openSettings('Sections');
  await expect(app.text(/^1 entry · last/)).toBeVisible();
});

test('hiding People returns to Me, and showing it returns to the person', async ({
  app
}) => {
  await start(app);
  await app.row(/^Soup/).click();
  await expect(app.text('Nan · Today')).toBeVisible();
  await app.setSwitches({ People: false });
  await app.tab('Nutrition').click();
  await expectKcal(app, 300);
  await expect(app.text(/Nan/)).toBeHidden();
  await expect(app.button('People')).toBeHidden();
  await app.restart();
  await app.setSwitches({ People: true });
  await app.tab('Nutrition').click();
  await expect(app.heading('Nan’s day')).toBeVisible();
  await expectKcal(app, 100);
});

test('a person’s half-filled entry is hidden with People, and never becomes mine', async ({
  app
}) => {
  await start(app);
  await startEntry(app, { Name: 'Toast', Amount: '40' });
  await app.setSwitches({ People: false });
  await app.tab('Nutrition').click();
  await expect(app.text(/^Me · Today$/)).toBeVisible();
  await expect(app.field('Name')).toHaveValue('');
  await app.restart();
  await app.setSwitches({ People: true });
  await app.tab('Nutrition').click();
  await expect(app.text('Nan · Today')).toBeVisible();
  await saveEntry(app, { [KCAL]: '250' });
  await expect(app.row(/^Toast/)).toBeVisible();
  await expectKcal(app, 200);
});
