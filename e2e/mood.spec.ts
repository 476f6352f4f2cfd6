import { expect, test } from './support/app';
import { expectDrawn, pixelsOf } from './support/charts';
import { expectRows } from './support/lists';
import { addMood, filterBy, journalRows, score, tagChip } from './support/mood';

const inJanuary = day => `2027-01-${String(day).padStart(2, '0')}`;
const groupNamed = (app, name) => app.page.getByRole('group', { name });

async function startOn27January(app, path = '/mood') {
  await app.page.clock.setFixedTime('2027-01-27T10:00:00Z');
  await app.start(path);
}

async function hideRestartAndShow(app) {
  await app.setSwitches({ Mood: false });
  await app.restart('/more');
  await app.setSwitches({ Mood: true });
  await app.tab('Mood').click();
}

test('acceptance 2: adding a mood again opens the day’s entry', async ({
  app
}) => {
  await app.start('/mood');
  await expect(app.text('Nothing logged yet.')).toBeVisible();
  await app.expectAccessible();
  await addMood(app, 4, { energy: 2, tags: ['Calm'], note: 'A slow start' });
  await expect(app.text('Energy 2 · Calm')).toBeVisible();
  await app.expectAccessible();

  await app.press('Journal');
  await app.press('Add mood');
  await expect(app.heading('Edit mood')).toBeVisible();
  await expect(score(app, 'Mood', 4)).toBeChecked();
  await expect(app.field('Note')).toHaveValue('A slow start');
  await app.expectAccessible();
  await score(app, 'Mood', 5).click();
  await score(app, 'Energy', 2).click();
  await app
    .button('Save')
    .evaluate(save => setTimeout(() => [save.click(), save.click()]));
  await expectRows(journalRows(app), ['5 · GreatTodayCalmA slow start']);
  await app.expectAccessible();

  await journalRows(app).click();
  await app.press('Delete');
  await expect(app.text('Each day that you log appears here.')).toBeVisible();
  await app.press('Undo');
  await expect(journalRows(app)).toHaveCount(1);
});

test('acceptance 10: the journal is filtered by mood, and by the rest', async ({
  app
}) => {
  await startOn27January(app, '/mood/journal');
  await addMood(app, 2, { date: inJanuary(5), energy: 1, tags: ['Work'] });
  await addMood(app, 4, { date: inJanuary(12), tags: ['Family'] });
  await addMood(app, 5, { date: inJanuary(19), energy: 4 });
  const rows = journalRows(app);

  await filterBy(app, { 'Lowest mood': 4 });
  await expectRows(rows, [/^5/, /^4/]);
  await filterBy(app, { 'Highest energy': 3 });
  await expect(app.text('Mood 4–5 · Energy 1–3')).toBeVisible();
  await expect(app.text('No mood entries in this range')).toBeVisible();
  await app.press('Clear filter');
  await filterBy(app, {}, ['Work', 'Family']);
  await expectRows(rows, [/^4/, /^2/]);

  await app.press('Filter');
  await app.press('Clear');
  await app.press('From: any date');
  await app.press('To: any date');
  await app.fill({ From: inJanuary(12), To: inJanuary(11) });
  await expect(app.text('This is before the first date.')).toBeVisible();
  await app.expectAccessible();
  await app.fill({ To: inJanuary(12) });
  await app.press('Done');
  await expectRows(rows, [/^4/]);
});

test('an entry needs a mood, a short note and a date that has come', async ({
  app
}) => {
  await startOn27January(app);
  await app.press('Add mood');
  await app.fill({ Note: 'x'.repeat(1001), Date: inJanuary(28) });
  await expect(app.text('Tomorrow')).toBeVisible();
  await app.press('Save');
  await expect(app.page.getByRole('alert')).toHaveText([
    'This is in the future.',
    'Choose a mood.',
    'Use at most 1,000 characters.',
    /^Not saved yet/
  ]);
  await expect(app.field('Note')).toHaveValue('x'.repeat(1001));
});

test('changing the date takes a new entry along, but never over another', async ({
  app
}) => {
  await startOn27January(app, '/mood/journal');
  await addMood(app, 2, { date: inJanuary(20), note: 'Old' });
  await app.press('Add mood');
  await score(app, 'Mood', 5).click();
  await app.fill({ Note: 'New', Date: inJanuary(20) });
  await expect(app.field('Note')).toHaveValue('Old');
  await app.fill({ Date: inJanuary(27) });
  await expect(app.field('Note')).toHaveValue('New');
  await app.fill({ Date: inJanuary(26) });
  await expect(app.text('Yesterday')).toBeVisible();
  await app.press('Save');
  await expectRows(journalRows(app), [
    '5 · GreatYesterdayNew',
    '2 · BadWed 20 JanOld'
  ]);
});

test('trends draw the month and its weekly averages, under the same filter', async ({
  app
}) => {
  await startOn27January(app);
  await app.press('Trends');
  await expect(app.text('No mood entries in this range')).toBeVisible();
  await app.expectAccessible();
  await addMood(app, 1, { date: inJanuary(4), energy: 4 });
  await app.press('Back');
  await addMood(app, 4, { date: inJanuary(10) });
  await addMood(app, 5, { date: inJanuary(20) });
  await app.press('Trends');

  const calendar = groupNamed(app, 'Mood calendar');
  await expectDrawn(calendar, 'mood1', [0, 1 / 7]);
  await expectDrawn(calendar, 'mood4', [6 / 7, 1]);
  expect(await pixelsOf(calendar, 'mood3')).toBe(0);
  const mood = app.page.getByRole('img', { name: 'Average mood' });
  const energy = app.page.getByRole('img', { name: 'Average energy' });
  await expect(mood).toHaveAccessibleName(/4 Jan: 2.5 Week of 18 Jan: 5$/);
  await expect(energy).toHaveAccessibleName(/out of 5 Week of 4 Jan: 4$/);
  await expectDrawn(mood, 'ember');
  const half = await pixelsOf(mood, 'ember', [0.2, 0.4]);
  const full = await pixelsOf(mood, 'ember', [0.6, 0.8]);
  expect(full / half).toBeCloseTo(2, 0.5);
  await expectDrawn(energy, 'calm', [0.2, 0.4]);
  expect(await pixelsOf(energy, 'calm', [0.4, 1])).toBe(0);
  await app.expectAccessible();

  await filterBy(app, { 'Lowest mood': 4 });
  await expect(mood).toHaveAccessibleName(/4 Jan: 4 /);
  await expect(app.text('No energy scores in this range')).toBeVisible();
  await expect.poll(() => pixelsOf(calendar, 'mood1')).toBe(0);
  await app.press('Sunday 10 January: 4 · Good');
  await expect(app.field('Date')).toHaveValue(inJanuary(10));
  await app.press('Back');
  await expect(app.button('Next month')).toBeDisabled();
  await app.press('Previous month');
  await expect(app.text('No mood entries in this range')).toBeVisible();
  await app.press('Back');
  await app.press('Journal');
  await expect(journalRows(app)).toHaveCount(2);
});

test('tags are added, renamed, grouped, hidden and deleted', async ({
  app
}) => {
  await startOn27January(app);
  await addMood(app, 3, { date: inJanuary(26), tags: ['Sad', 'Work'] });
  await app.press('Tags');
  await app.press('Add group');
  await app.saveSheet({ Name: 'Weather' });
  await app.press('Add tag to Weather');
  await app.fill({ Name: ' happy ' });
  await app.press('Save');
  await expect(app.text('This name is already in use.')).toBeVisible();
  await app.expectAccessible();
  await app.saveSheet({ Name: 'Rain' });
  await app.press('Edit Work');
  await expect(app.button('Delete')).toBeHidden();
  await app.radio('Weather').click();
  await app.saveSheet({ Name: 'Office' });
  await app.press('Hide Sad');
  await expect(app.button('Show Sad')).toBeVisible();
  await app.expectAccessible();
  await app.press('Back');

  await app.row('Office').click();
  await expect(tagChip(app, 'Sad')).toBeChecked();
  await app.fill({ Date: inJanuary(27) });
  await expect(tagChip(app, 'Sad')).toBeHidden();
  await expect(groupNamed(app, 'Weather')).toHaveText('OfficeRain');

  await app.press('Edit tags');
  await app.press('Edit group Weather');
  await app.press('Delete');
  await app.press('Back');
  await expect(groupNamed(app, 'Ungrouped')).toHaveText('OfficeRain');
  await app.press('Back');

  await app.press('Journal');
  await filterBy(app, {}, ['Rain']);
  await expect(app.text('No mood entries in this range')).toBeVisible();
  await app.press('Back');
  await app.press('Tags');
  await app.press('Edit Rain');
  await app.press('Delete');
  await app.press('Back');
  await app.press('Journal');
  await expectRows(journalRows(app), [/Sad, Office$/]);
});

test('a mood logged in Berlin keeps its date in Los Angeles', async ({
  newDevice
}) => {
  const app = await newDevice({ timezoneId: undefined });
  const browser = await app.page.context().newCDPSession(app.page);
  const flyTo = timezoneId =>
    browser.send('Emulation.setTimezoneOverride', { timezoneId });
  await flyTo('Europe/Berlin');
  await app.page.clock.setFixedTime('2026-03-01T00:30:00+01:00');
  await app.start('/mood');
  await addMood(app, 4);

  await flyTo('America/Los_Angeles');
  await app.page.clock.setFixedTime('2026-03-05T23:00:00-08:00');
  await app.restart('/mood');
  await expect(app.text('Thursday 5 March')).toBeVisible();
  await expectRows(journalRows(app), ['4 · GoodSun 1 Mar']);
  await app.press('Trends');
  await expect(app.button('Sunday 1 March: 4 · Good')).toBeVisible();
});

test('today moves on at midnight, but an open entry stays on its day', async ({
  app
}) => {
  await app.page.clock.install({ time: '2027-01-27T23:30:00Z' });
  await app.start('/mood');
  await app.press('Add mood');
  await score(app, 'Mood', 3).click();
  await app.page.clock.fastForward('45:00');
  await app.press('Save');
  await expect(app.text('Thursday 28 January')).toBeVisible();
  await expectRows(journalRows(app), ['3 · OkayYesterday']);
  await expect(app.button('Add mood')).toBeVisible();
});

test('a half-filled entry comes back on its date, and an untouched one on today', async ({
  app
}) => {
  await startOn27January(app);
  await app.press('Add mood');
  await app.fill({ Date: inJanuary(20) });
  await expect(app.text('Wed 20 Jan')).toBeVisible();
  await hideRestartAndShow(app);
  await expect(app.field('Date')).toHaveValue(inJanuary(27));

  await tagChip(app, 'Calm').click();
  await app.fill({ Note: 'Half a thou', Date: inJanuary(20) });
  await expect(app.text('Wed 20 Jan')).toBeVisible();
  await hideRestartAndShow(app);
  await expect(app.field('Date')).toHaveValue(inJanuary(20));
  await expect(app.field('Note')).toHaveValue('Half a thou');
  await expect(tagChip(app, 'Calm')).toBeChecked();
  await score(app, 'Mood', 3).click();
  await app.press('Save');
  await expectRows(journalRows(app), ['3 · OkayWed 20 JanCalmHalf a thou']);
});

test('trends come back with their filter, on this month', async ({ app }) => {
  await startOn27January(app);
  await addMood(app, 4);
  await app.press('Trends');
  await filterBy(app, { 'Lowest mood': 3 });
  await app.press('Previous month');
  await expect(app.heading('December 2026')).toBeVisible();
  await hideRestartAndShow(app);
  await expect(app.heading('January 2027')).toBeVisible();
  await expect(app.text('Mood 3–5')).toBeVisible();
  await expectDrawn(groupNamed(app, 'Mood calendar'), 'mood4');
});
