import { expect, test } from './support/app';
import {
  addExercise,
  addSchedule,
  finishWorkout,
  logWorkout,
  startWith,
  tick,
  tickSet
} from './support/workouts';

const BENCH = 'Bench press';
const PUSH = { [BENCH]: { Sets: '2', Reps: '8', Weight: '60' } };
const weightField = (app, set) => app.field(`Weight: ${BENCH}, set ${set}`);
const repsField = (app, set) => app.field(`Reps: ${BENCH}, set ${set}`);
const rest = app => app.page.getByRole('timer');

/** Starts on a Wednesday morning. Time stands still, and moves by `wait`. */
async function start(app) {
  let now = Date.parse('2027-01-06T09:00:00Z');
  await app.page.clock.setFixedTime(now);
  await app.start('/workouts');
  return seconds => app.page.clock.setFixedTime((now += seconds * 1000));
}

async function switchWorkouts(app, on) {
  await app.setSwitches({ Workouts: on });
  if (on) await app.tab('Workouts').click();
}

async function hideRestartAndShow(app) {
  await switchWorkouts(app, false);
  await app.restart();
  await switchWorkouts(app, true);
}

async function useUnit(app, unit) {
  await app.openSettings();
  await app.radio(unit).click();
  await app.press('Back');
  await app.tab('Workouts').click();
}

test('acceptance 4: ticking a set starts a 90 s rest, and Skip stops it', async ({
  app
}) => {
  await start(app);
  await app.expectAccessible();
  await startWith(app);
  await expect(rest(app)).toBeHidden();
  await tickSet(app, BENCH, 1);
  await expect(rest(app)).toContainText('1:30');
  await app.expectAccessible();
  await app.press('Skip');
  await expect(rest(app)).toBeHidden();
});

test('a rest follows the time of day through a restart, moves by 15 s and ends', async ({
  app
}) => {
  const wait = await start(app);
  await startWith(app);
  await tickSet(app, BENCH, 1);
  await expect(rest(app)).toContainText('1:30');
  await wait(60);
  await expect(rest(app)).toContainText('0:30');
  await app.restart();
  await expect(tick(app, BENCH, 1)).toBeChecked();
  await app.press('+15 s');
  await expect(rest(app)).toContainText('0:45');
  await app.press('−15 s');
  await app.press('−15 s');
  await expect(rest(app)).toContainText('0:15');
  await wait(15);
  await expect(rest(app)).toBeHidden();
});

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
    'Add at least 1.',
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

test('an exercise starts from last time, and sets are added and removed', async ({
  app
}) => {
  const wait = await start(app);
  await logWorkout(app, '82.5', '5');
  await wait(60);
  await startWith(app);
  await expect(weightField(app, 1)).toHaveValue('82.5');
  await expect(app.text('82.5 kg × 5')).toBeVisible();
  await repsField(app, 1).fill('6');
  await app.press(`Add set: ${BENCH}`);
  await expect(repsField(app, 2)).toHaveValue('6');
  await app.press(`Remove set: ${BENCH}`);
  await expect(repsField(app, 2)).toBeHidden();

  await tickSet(app, BENCH, 1);
  await app.press(`Remove ${BENCH}`);
  await expect(app.text('Add an exercise to log')).toBeVisible();
  await app.press('Undo');
  await expect(tick(app, BENCH, 1)).toBeChecked();
  await tick(app, BENCH, 1).click();
  await expect(tick(app, BENCH, 1)).not.toBeChecked();
  await expect(rest(app)).toBeHidden();
});

test('a bad value gets a message, and is neither ticked nor saved', async ({
  app
}) => {
  const wait = await start(app);
  await startWith(app);
  for (const [text, message] of [
    ['', 'This is needed.'],
    ['abc', 'Enter a number, such as 12.'],
    ['-1', 'Enter a number that is not negative.'],
    ['1e9', 'Enter a number, such as 12.'],
    ['1001', 'Enter 1,000 kg or less.']
  ]) {
    await weightField(app, 1).fill(text);
    await tick(app, BENCH, 1).click();
    await expect(app.page.getByRole('alert')).toHaveText(`Weight: ${message}`);
    await expect(tick(app, BENCH, 1)).not.toBeChecked();
    await wait(1);
  }
  await weightField(app, 1).fill('50');
  await tickSet(app, BENCH, 1);
  await repsField(app, 1).fill('7.5');
  await app.press('Finish');
  await expect(app.snackbar).toContainText('Correct the marked set first.');
  await wait(1);
  await repsField(app, 1).fill('7');
  await finishWorkout(app);
  await expect(app.row(/1 set.*350 kg/)).toBeVisible();
});

test('Discard asks first, and so does Finish with nothing ticked', async ({
  app
}) => {
  const wait = await start(app);
  await startWith(app);
  await app.press('Finish');
  await expect(app.dialog).toContainText('Finish with no set ticked?');
  await app.press('Cancel');
  await tickSet(app, BENCH, 1);
  await app.press('Discard workout');
  await app.press('Cancel');
  await expect(tick(app, BENCH, 1)).toBeChecked();
  await wait(1);
  await app.press('Discard workout');
  await app.press('Discard');
  await app.press('History');
  await expect(app.text('Finished workouts appear here.')).toBeVisible();
  await app.expectAccessible();
});

test('a finished workout and its sets are edited, deleted and brought back', async ({
  app
}) => {
  await start(app);
  await logWorkout(app);
  await app.press('View');
  await app.row('60 kg × 8').click();
  await app.expectAccessible();
  await app.saveSheet({ Weight: '70' });
  await expect(app.text('560 kg')).toBeVisible();
  await app.press('Edit workout');
  await app.saveSheet({
    Name: 'Early',
    Date: '2027-01-05',
    Duration: '45',
    'Calories burned': '310'
  });
  await expect(app.text('310')).toBeVisible();
  await app.expectAccessible();

  await app.row('70 kg × 8').click();
  await app.press('Delete');
  await expect(app.text('This workout has no sets.')).toBeVisible();
  await app.press('Undo');
  await expect(app.row('70 kg × 8')).toBeVisible();
  await app.press('Delete workout');
  await expect(app.heading('Workouts')).toBeVisible();
  await expect(app.row(/^Early/)).toBeHidden();
  await app.press('Undo');
  await expect(app.row(/^Early/)).toHaveText(
    'EarlyYesterday · 45 min · 1 set560 kg'
  );
});

test('1,100 lb is accepted, and a weight in lb never drifts', async ({
  app
}) => {
  const wait = await start(app);
  await logWorkout(app, '61', '999');
  await useUnit(app, 'lb');
  await wait(60);
  await logWorkout(app, '1,100', '1');
  await expect(app.row(/1,100 lb/)).toBeVisible();

  await app
    .row(/^Workout/)
    .last()
    .click();
  for (let round = 0; round < 10; round++) {
    await app.row('134.48 lb × 999').click();
    await app.saveSheet();
  }
  await useUnit(app, 'kg');
  await expect(app.text('60,939 kg')).toBeVisible();
});

test('a weight half typed in kg is never read as lb', async ({ app }) => {
  await start(app);
  await startWith(app);
  await weightField(app, 1).fill('45.36');
  await useUnit(app, 'lb');
  await expect(weightField(app, 1)).toHaveValue('100');
});

test('hidden in mid-rest, Workouts is silent and returns paused with its sets', async ({
  app
}) => {
  await app.page.addInitScript(() => {
    HTMLMediaElement.prototype.play = async () =>
      void (sessionStorage.tones = Number(sessionStorage.tones ?? 0) + 1);
  });
  const tones = () =>
    app.page.evaluate(() => Number(sessionStorage.tones ?? 0));
  const wait = await start(app);
  await addSchedule(app, 'Push', PUSH);
  await app.press('Start Push');
  await tickSet(app, BENCH, 1);
  await expect(rest(app)).toContainText('1:30');
  await weightField(app, 2).fill('62,');
  await repsField(app, 2).fill('');
  await wait(20);
  await switchWorkouts(app, false);
  await wait(70);
  await app.restart();
  await switchWorkouts(app, true);

  await expect(rest(app)).toHaveText('Paused1:10');
  await expect(tick(app, BENCH, 1)).toBeChecked();
  await expect(weightField(app, 2)).toHaveValue('62,');
  await expect(repsField(app, 2)).toHaveValue('');
  expect(await tones()).toBe(0);

  await app.press('Resume');
  await wait(70);
  await expect.poll(tones).toBe(1);
});

test('a workout left open for days ends at its last ticked set', async ({
  app
}) => {
  const wait = await start(app);
  await startWith(app);
  await wait(12 * 60);
  await tickSet(app, BENCH, 1);
  await app.press('Back');
  await switchWorkouts(app, false);
  await wait(3 * 86_400);
  await app.restart();
  await switchWorkouts(app, true);
  await app.press('Resume workout');
  await finishWorkout(app);
  await expect(app.row('Wed 6 Jan · 12 min')).toBeVisible();
});

test('a half-filled schedule and an open set survive hiding and a restart', async ({
  app
}) => {
  await start(app);
  await logWorkout(app);
  await app.press('Add schedule');
  await addExercise(app, 'Deadlift');
  await app.fill({ Name: 'Pu', 'Weight: Deadlift': '14' });
  await hideRestartAndShow(app);
  await expect(app.field('Name')).toHaveValue('Pu');
  await expect(app.field('Weight: Deadlift')).toHaveValue('14');
  await app.press('Save');

  await app.row(/480 kg/).click();
  await app.row('60 kg × 8').click();
  await app.fill({ Reps: '1' });
  await app.restart();
  await expect(app.field('Reps')).toHaveValue('1');
});
