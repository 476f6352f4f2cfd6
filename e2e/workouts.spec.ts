import { expect, test } from './support/app';
import {
  BENCH,
  finishWorkout,
  logWorkout,
  repsField,
  rest,
  start,
  startWith,
  tick,
  tickSet,
  weightField
} from './support/workouts';

async function useUnit(app, unit) {
  await app.setUnit(unit);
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
