import { expect, test } from './support/app';
import { addBaby } from './support/baby';
import { addExercise, startWith, tickSet } from './support/workouts';

/** A double tap whose second half comes after the first has changed the screen. */
async function tapThrough(app, name) {
  const { x, y, width, height } = await app.button(name).boundingBox();
  await app.press(name);
  await expect(app.button(name)).toBeHidden();
  await app.page.mouse.move(x + width / 2, y + height / 2);
  await app.page.mouse.down({ clickCount: 2 });
  await app.page.mouse.up({ clickCount: 2 });
}

test('a double tap on Save does not press what lies under it', async ({
  app
}) => {
  await app.start('/baby');
  await addBaby(app);
  await app.press('Bottle');
  await app.fill({ Amount: '90' });
  await tapThrough(app, 'Save');
  await expect(app.tab('Baby')).toHaveAttribute('aria-selected', 'true');

  await app.tab('Workouts').click();
  await app.press('Add schedule');
  await app.fill({ Name: 'Push' });
  await addExercise(app, 'Bench press');
  await tapThrough(app, 'Save');
  await app.press('Start Push');
  await expect(app.heading('Bench press')).toBeVisible();
});

test('two quick taps on one button both count', async ({ app }) => {
  await app.page.clock.setFixedTime(new Date('2027-01-06T12:00:00Z'));
  await app.start('/workouts');
  await startWith(app);
  await tickSet(app, 'Bench press', 1);
  await app.button('+15 s').dblclick();
  await expect(app.text('2:00')).toBeVisible();
});

test('the browser’s Back takes a question away with its screen', async ({
  app
}) => {
  await app.start('/workouts');
  await startWith(app);
  await app.press('Discard workout');
  await expect(app.dialog).toBeVisible();
  await app.page.goBack();
  await expect(app.dialog).toBeHidden();
  await expect(app.button('Resume workout')).toBeVisible();
});

test('a long name leaves a sheet’s Close in view', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.start('/baby');
  await addBaby(app, 'W'.repeat(60));
  await app.press('Bottle');
  await expect(app.button('Close')).toBeInViewport({ ratio: 1 });
});
