import { expect, test } from './support/app';
import { finishWorkout, startWith, tickSet } from './support/workouts';

const inSheet = (app, name) => app.radio(name, app.dialog).click();

test('an own exercise is added, found without its accents, and edited', async ({
  app
}) => {
  await app.start('/exercises');
  await app.radio('My own').click();
  await expect(
    app.text('Add an exercise that the templates lack.')
  ).toBeVisible();
  await app.press('Add exercise');
  await app.press('Save');
  await expect(app.page.getByRole('alert')).toHaveCount(2);
  await app.expectAccessible();
  await inSheet(app, 'Calves');
  await inSheet(app, 'Timed');
  await app.saveSheet({ Name: 'Relevé hold' });

  await app.radio('All').click();
  await app.fill({ 'Search exercises': 'HOLD releve' });
  await app.row('Calves · Timed · Your own').click();
  await app.saveSheet({ Name: 'Relevé hold, left' });
  await expect(app.row('Relevé hold, left')).toBeVisible();
  await app.radio('Chest').click();
  await expect(app.text('No exercise matches.')).toBeVisible();
});

test('a template is read-only, and its copy is the user’s own', async ({
  app
}) => {
  await app.start('/exercises');
  await app.row('Back squat').click();
  await expect(app.dialog.getByRole('textbox')).toHaveCount(0);
  await app.press('Make a copy');
  await app.saveSheet();
  await expect(app.row('Back squat')).toHaveText([
    'Back squatQuads',
    'Back squat (copy)Quads · Your own'
  ]);
  await app.expectAccessible();
});

test('an exercise made in a workout keeps its name in history once deleted', async ({
  app
}) => {
  await app.start('/workouts');
  await startWith(app);
  await app.press('Add exercise');
  await app.expectAccessible();
  await app.fill({ 'Search exercises': 'Sled push' });
  await app.press('Add your own');
  await inSheet(app, 'Quads');
  await app.saveSheet();
  await tickSet(app, 'Sled push', 1);
  await finishWorkout(app);

  await app.press('Exercise library');
  await app.radio('My own').click();
  await app.row('Sled push').click();
  await app.press('Delete');
  await expect(app.row('Sled push')).toBeHidden();
  await app.press('Back');
  await app.row(/1 set/).click();
  await expect(app.heading('Sled push')).toBeVisible();
});

test('the library is there while either Workouts or Routines is on', async ({
  app
}) => {
  await app.start('/exercises');
  await app.press('Back');
  for (const Workouts of [false, true]) {
    await app.setSwitches({ Workouts, Routines: !Workouts });
    await app.press('Exercise library');
    await expect(app.row('Back squat')).toBeVisible();
    await app.press('Back');
  }
  await app.setSwitches({ Workouts: false });
  await expect(app.button('Exercise library')).toBeHidden();
});
