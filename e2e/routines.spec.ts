import { expect, test } from './support/app';
import {
  addRoutine,
  addStep,
  addTimer,
  at,
  expectRun,
  heard,
  listen
} from './support/routines';

test('it plays timed and rep steps, with Pause, Next and Previous', async ({
  app,
  page
}) => {
  await at(app, 0);
  await listen(page);
  await app.start('/routines');
  await app.expectAccessible();
  await addRoutine(app, 'Morning', { voice: true });
  await app.expectAccessible();
  await app.press('Start Morning');
  await expectRun(app, 'Step 1/3', 'Plank', '0:30');

  await at(app, 10);
  await app.press('Pause');
  await at(app, 100);
  await expectRun(app, 'Step 1/3 · Paused', 'Plank', '0:20');
  expect((await heard(page)).locks).toBe(0);
  await app.press('Resume');
  await at(app, 120);
  await expectRun(app, 'Step 2/3', 'Push-up');
  await app.expectAccessible();

  await at(app, 900);
  await app.button('Done').dblclick();
  await expectRun(app, 'Step 3/3', 'Jumping jacks', '0:30');
  await app.press('Previous');
  await expectRun(app, 'Step 2/3', 'Push-up');
  await app.press('Next');
  await at(app, 930);
  await expect(app.heading('Finished')).toBeVisible();
  await expect
    .poll(async () => (await heard(page)).words)
    .toEqual([
      'Plank',
      'Push-up, 10 reps',
      'Jumping jacks',
      'Push-up, 10 reps',
      'Jumping jacks',
      'Finished'
    ]);

  await app.press('Close');
  await expect(app.text('Routine done').locator('..')).toHaveText(
    '1Routine done'
  );
  await at(app, 86_400);
  await app.restart();
  await app.tab('Routines').click();
  await expect(app.text('Routines done').locator('..')).toHaveText(
    '0Routines done'
  );
});

test('a double tap on Done finishes one step, and with both cues off it is silent', async ({
  app,
  page
}) => {
  await at(app, 0);
  await listen(page);
  await app.start('/routines');
  await addRoutine(app, 'Push', {
    exercises: ['Push-up', 'Pull-up', 'Chin-up']
  });
  await app.row(/^Push/).click();
  await app.toggle('Sound').click();
  await app.press('Save');
  await app.press('Play Push');
  await app.button('Done').dblclick();
  await expectRun(app, 'Step 2/3', 'Pull-up');
  expect(await heard(page)).toMatchObject({ words: [], tones: [] });
});

test('steps are checked, changed, moved and removed, and a deletion is undone', async ({
  app
}) => {
  await app.start('/routines');
  await app.press('Add routine');
  await app.press('Save');
  await expect(app.text('Add at least one step.')).toBeVisible();
  await app.press('Back');
  await addRoutine(app);
  await expect(app.row(/^Morning/)).toContainText('3 steps · 1:00 timed');

  await app.row(/^Morning/).click();
  await app.fill({ 'Reps, step 2': '1000' });
  await app.press('Save');
  await expect(app.text('Enter 999 or less.')).toBeVisible();
  await app.expectAccessible();
  await app.radio('Time', app.page.getByLabel('Measure, step 2')).click();
  await app.fill({ 'Seconds, step 2': '45' });
  await app.press('Move up: 2. Push-up');
  await app.press('Remove 3. Jumping jacks');
  await app.press('Save');
  await expect(app.row(/^Morning/)).toContainText('2 steps · 1:15');

  await app.row(/^Morning/).click();
  await expect(app.field('Seconds, step 1')).toHaveValue('45');
  await app.press('Delete');
  await expect(app.text(/^Line up exercises/)).toBeVisible();
  await app.press('Undo');
  await expect(app.row(/^Morning/)).toContainText('2 steps · 1:15');
});

test('one thing runs at a time, and an unfinished run is stopped only after a question', async ({
  app
}) => {
  await at(app, 0);
  await app.start('/routines');
  await addRoutine(app, 'Morning', { exercises: ['Plank'] });
  await addRoutine(app, 'Evening', { exercises: ['Push-up'] });
  await app.press('Play Morning');
  await app.press('Back');
  await at(app, 5);
  await app.press('Play Evening');
  await expect(app.heading('Stop Morning?')).toBeVisible();
  await app.press('Cancel');

  await app.row(/^Interval timers/).click();
  await addTimer(app);
  await app.press('Play Sprints');
  await at(app, 15);
  await app.press('Stop');
  await app.button('Stop', app.dialog).click();
  await expect(app.heading('Interval timers')).toBeVisible();
  await app.press('Back');
  await expect(app.text('0:25 · Paused')).toBeVisible();
  await expect(app.text('Timers done').locator('..')).toHaveText(
    '0Timers done'
  );
});

test('a routine returns paused at the second it was hidden, after a restart', async ({
  app,
  page
}) => {
  await at(app, 0);
  await listen(page);
  await app.start('/routines');
  await addRoutine(app);
  await app.press('Start Morning');
  await app.openSettings('Sections');
  await at(app, 12);
  await app.toggle('Routines').click();
  await expect(app.snackbar).toContainText('Its timer is paused.');
  await expect.poll(async () => (await heard(page)).locks).toBe(0);

  await at(app, 86_400);
  await app.restart();
  await app.setSwitches({ Routines: true });
  await app.tab('Routines').click();
  await expectRun(app, 'Step 1/3 · Paused', 'Plank', '0:18');
  expect(await heard(page)).toEqual({ words: [], tones: [], locks: 0 });
  await app.press('Resume');
  await at(app, 86_403);
  await expectRun(app, 'Step 1/3', 'Plank', '0:15');
});

test('half-filled editors return as they were left', async ({ app }) => {
  await app.start('/routines/timers/new');
  await app.fill({ Name: 'Hills', Work: '4x' });
  await app.restart('/routines/new');
  await app.fill({ Name: 'Stretch' });
  await addStep(app, 'Plank');
  await app.fill({ 'Seconds, step 1': '75' });
  await app.setSwitches({ Routines: false });
  await app.restart();
  await app.setSwitches({ Routines: true });
  await app.tab('Routines').click();
  await expect(app.field('Name')).toHaveValue('Stretch');
  await expect(app.field('Seconds, step 1')).toHaveValue('75');
  await app.press('Save');
  await app.row(/^Interval timers/).click();
  await app.press('Add timer');
  await expect(app.field('Work')).toHaveValue('4x');
});
