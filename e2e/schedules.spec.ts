import { expect, test } from './support/app';
import {
  addExercise,
  addSchedule,
  BENCH,
  finishWorkout,
  PUSH,
  rest,
  start,
  tickSet,
  weightField
} from './support/workouts';

test('a schedule prefills its sets, and twice in a day gives two workouts', async ({
  app
}) => {
  const wait = await start(app);
  await addSchedule(app, 'Arms', { Dip: {} }, ['Mon']);
  await addSchedule(
    app,
    'Push',
    { ...PUSH, Plank: { Sets: '1', Seconds: '45' } },
    ['Wed', 'Sat']
  );
  await expect(app.row(/^(Arms|Push)/)).toHaveText([
    /^PushWed, Sat · 2 exercises/,
    /^Arms/
  ]);

  for (const weight of ['62,5', '65']) {
    await app.button('Start Push').dblclick();
    await expect(weightField(app, 1)).toHaveValue('60');
    await weightField(app, 2).fill(weight);
    await tickSet(app, BENCH, 2);
    await tickSet(app, BENCH, 1);
    await tickSet(app, 'Plank', 1);
    await wait(1800);
    await app.button('Finish').dblclick();
    await expect(app.snackbar).toContainText('Workout saved.');
  }
  await expect(app.text('2 workouts')).toBeVisible();
  await expect(app.text('1,980 kg')).toBeVisible();
  await expect(rest(app)).toBeHidden();

  await app.row(/^PushWed|^Push Wed/).click();
  await app.press('Delete');
  await expect(app.button('Start Push')).toBeHidden();
  await app.press('History');
  await expect(app.row(/^Push/)).toHaveText([
    'PushToday · 30 min · 3 sets1,000 kg',
    'PushToday · 30 min · 3 sets980 kg'
  ]);
  await app.expectAccessible();
});

test('a schedule says what is wrong, and is reordered and edited', async ({
  app
}) => {
  await start(app);
  await app.press('Add schedule');
  await app.press('Save');
  await expect(app.page.getByRole('alert')).toHaveText([
    'This is needed.',
    'Add at least one exercise.',
    /^Not saved yet/
  ]);
  await addExercise(app, BENCH);
  await addExercise(app, 'Deadlift');
  await addExercise(app, 'Dip');
  await app.fill({
    Name: 'Mix',
    'Sets: Dip': '0',
    [`Weight: ${BENCH}`]: '1001'
  });
  await expect(app.page.getByRole('alert')).toHaveText([
    'Enter 1,000 kg or less.',
    'Enter 1 or more.',
    /^Not saved yet/
  ]);
  await app.expectAccessible();
  await app.fill({ 'Sets: Dip': '1' });
  await app.press(`Remove ${BENCH}`);
  await app.press('Move up: Dip');
  await app.press('Save');

  await app.row(/^Mix/).click();
  await app.fill({ 'Sets: Deadlift': '2' });
  await app.press('Save');
  await app.press('Start Mix');
  await expect(app.page.getByRole('heading')).toHaveText([
    'Mix',
    'Dip',
    'Deadlift'
  ]);
  await expect(app.text('0 of 3 sets')).toBeVisible();
});

test('through a week, the day’s schedule comes first and weights carry over', async ({
  app
}) => {
  const wait = await start(app);
  await addSchedule(app, 'Push', { [BENCH]: { Sets: '2', Reps: '5' } }, [
    'Wed',
    'Sat'
  ]);
  await addSchedule(app, 'Arms', { Dip: { Sets: '1' } }, ['Thu']);
  const first = app.row(/^Start (Push|Arms)/).first();

  await expect(first).toHaveAccessibleName('Start Push');
  await first.click();
  for (const set of [1, 2]) {
    await weightField(app, set).fill(String(55 + 5 * set));
    await tickSet(app, BENCH, set);
  }
  await finishWorkout(app);

  // The app stays open past midnight.
  await wait(86_400);
  await app.page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange'))
  );
  await expect(app.text('No workout yet')).toBeVisible();
  await expect(first).toHaveAccessibleName('Start Arms');
  await first.click();
  await tickSet(app, 'Dip', 1);
  await finishWorkout(app);

  await wait(2 * 86_400);
  await app.restart('/workouts');
  await expect(first).toHaveAccessibleName('Start Push');
  await first.click();
  await expect(weightField(app, 1)).toHaveValue('60');
  await expect(weightField(app, 2)).toHaveValue('65');
  await tickSet(app, BENCH, 2);
  await finishWorkout(app);
  await app.press('History');
  await expect(app.row(/ kg$/)).toHaveText([
    /^PushToday.*325 kg$/,
    /^ArmsThu 7 Jan.*0 kg$/,
    /^PushWed 6 Jan.*625 kg$/
  ]);
});
