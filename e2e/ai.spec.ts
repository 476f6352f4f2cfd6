import {
  MOCK_ANSWERS,
  startAiProvider
} from '../apps/server/tests/support/ai-provider';
import { enter, signOut, signUp } from './support/account';
import { test as base, expect } from './support/app';
import { serveApp } from './support/server';
import { logWorkout } from './support/workouts';

const OFFLINE = 'AI needs an internet connection';
const NOTICE = 'Made by AI, and may be wrong. Not medical advice.';
const DAILY_LIMIT = 8;

/** On a server of its own, which relays to the mock provider. */
const test = base.extend({
  relay: [
    async ({}, provide) => {
      const provider = await startAiProvider();
      const server = await serveApp({
        ...provider.env,
        AI_TIMEOUT_MS: '5000',
        AI_DAILY_LIMIT: String(DAILY_LIMIT)
      });
      await provide({ url: server.url, requests: provider.requests });
      await server.stop();
      await provider.stop();
    },
    { scope: 'worker', timeout: 120_000 }
  ],
  baseURL: ({ relay }, provide) => provide(relay.url),

  /** What the model has been told in this test, less its fixed instructions. */
  told: async ({ relay }, provide) => {
    relay.requests.length = 0;
    await provide(() =>
      relay.requests.map(({ body }) =>
        body.messages.slice(1).map(({ content }) => content)
      )
    );
  }
});

async function switchAi(app, on) {
  await app.openSettings();
  await app.toggle('AI').setChecked(on);
  await app.press('Back');
}

async function startWithAi(app) {
  await app.start();
  const email = await signUp(app, 'ai');
  await switchAi(app, true);
  return email;
}

async function say(app, text) {
  await app.fill({ Message: text });
  await app.press('Send');
}

const agree = app => app.press('Agree and send');
const replies = app => app.page.getByRole('article', { name: 'Coach' });

async function openAddFood(app) {
  await app.tab('Nutrition').click();
  await app.press('Add food');
}

async function openWorkout(app) {
  await app.tab('Workouts').click();
  await logWorkout(app);
  await app.press('View');
  await expect(app.button('Edit workout')).toBeVisible();
}

test('acceptance 9: offline, every assistant says so and nothing is sent, signed in or not', async ({
  app,
  page,
  context,
  told
}) => {
  const sent = [];
  page.on(
    'request',
    request => request.url().includes('/ai/') && sent.push(request.url())
  );
  // A browser fetches the scanner's decoder, which on a phone is built in.
  const decoder = page.waitForResponse(/zxing_reader/, { timeout: 0 });
  const email = await startWithAi(app);
  await openAddFood(app);
  await (await decoder).finished();
  await app.tab('More').click();
  await context.setOffline(true);

  await app.press('AI coach');
  await expect(app.text(OFFLINE)).toBeVisible();
  await expect(app.field('Message')).toBeHidden();
  await app.expectAccessible();
  await app.press('Back');

  await signOut(app);
  async function expectBlocked(assistant) {
    await app.press(assistant);
    await expect(app.dialog).toContainText(OFFLINE);
    await app.press('Close');
  }
  await app.tab('Nutrition').click();
  await expectBlocked('AI estimate');
  await openWorkout(app);
  await expectBlocked('Estimate calories');
  await app.press('Back');
  await app.press('Add schedule');
  await expectBlocked('Suggest exercises');
  await app.tab('More').click();
  await app.press('AI coach');
  await expect(app.text(OFFLINE)).toBeVisible();
  expect([...sent, ...told()]).toEqual([]);

  await context.setOffline(false);
  await app.press('Sign in');
  await enter(app, email);
  await app.press('Back');
  await expect(app.field('Message')).toBeVisible();
});

base(
  'AI is off and hidden at first, and a server without a model says so',
  async ({ app, page }) => {
    await app.start('/coach');
    await expect(app.text('AI is switched off.')).toBeVisible();
    await app.restart();
    await app.press('Add schedule');
    await openAddFood(app);
    await app.tab('More').click();
    await expect(page.getByText(/AI |Suggest/)).toHaveCount(0);

    await app.openSettings();
    await app.toggle('AI').check();
    await app.expectAccessible();
    await app.press('Back');
    await app.press('AI coach');
    await expect(app.text('AI is not set up on this server.')).toBeVisible();
  }
);

test('the coach needs consent, is told only the chat, and keeps it across a restart', async ({
  app,
  told
}) => {
  await startWithAi(app);
  await app.press('AI coach');
  await say(app, 'How do I start?');
  await expect(app.dialog).toContainText('the AI model “mock-model”');
  await app.expectAccessible();
  await app.press('Cancel');
  await expect(app.field('Message')).toHaveValue('How do I start?');
  expect(told()).toEqual([]);

  await app.press('Send');
  await agree(app);
  await expect(replies(app)).toHaveText([MOCK_ANSWERS.coach + NOTICE]);
  await app.restart('/coach');
  await app.fill({ Message: 'And then?' });
  await app.button('Send').dblclick();
  await expect(replies(app)).toHaveCount(2);
  expect(told()).toEqual([
    ['How do I start?'],
    ['How do I start?', MOCK_ANSWERS.coach, 'And then?']
  ]);
  await app.expectAccessible();

  await app.press('Clear chat');
  await app.button('Clear chat', app.dialog).click();
  await expect(app.text(/^Ask about training/)).toBeVisible();
});

test('consent is asked again after AI was off, and for another model', async ({
  app,
  page,
  told
}) => {
  await startWithAi(app);
  for (const count of [1, 2]) {
    await app.press('AI coach');
    await say(app, 'Hello');
    await agree(app);
    await expect(replies(app)).toHaveCount(count);
    await app.press('Back');
    if (count === 2) break;
    await switchAi(app, false);
    await expect(app.button('AI coach')).toBeHidden();
    await switchAi(app, true);
  }

  await page.route('**/ai/status', route =>
    route.fulfill({ json: { model: 'other-model' } })
  );
  await app.press('AI coach');
  await say(app, 'Hello');
  await expect(app.dialog).toContainText('“other-model”');
  await agree(app);
  await expect(app.text(/^The AI model has changed/)).toBeVisible();
  expect(told()).toHaveLength(2);
});

test('a food estimate is a draft to edit, and is logged only when saved', async ({
  app,
  told
}) => {
  await startWithAi(app);
  await openAddFood(app);
  await app.press('AI estimate');
  await app.press('Estimate');
  await expect(app.text('This is needed.')).toBeVisible();
  await app.fill({ 'What was eaten?': 'A bowl of rice' });
  await app.expectAccessible();
  await app.press('Estimate');
  await agree(app);
  await expect(app.text(NOTICE)).toBeVisible();
  await expect(app.field('Calories per 100 g')).toHaveValue('130');
  await app.press('Back');
  await app.press('Back');
  await expect(app.text('Rice')).toBeHidden();

  await app.press('Add food');
  await app.press('AI estimate');
  await app.fill({ 'What was eaten?': 'More rice' });
  await app.press('Estimate');
  await expect(app.field('Name')).toHaveValue('Rice');
  await app.fill({ Amount: '300' });
  const uploaded = app.page.waitForRequest(request =>
    request.postData()?.includes('"source":"ai"')
  );
  await app.press('Save');
  await expect(app.row(/^Rice/)).toContainText('390 kcal');
  await uploaded;
  expect(told()).toEqual([['A bowl of rice'], ['More rice']]);
});

test('each failure is explained and can be retried, and the text is kept', async ({
  app,
  page,
  told
}) => {
  await startWithAi(app);
  await openAddFood(app);
  await app.press('AI estimate');
  const failures = Object.entries({
    '[nonsense]': 'The AI’s answer made no sense.',
    '[refuse]': 'The AI would not answer that.',
    '[status] 429': 'The AI is busy.',
    '[status] 500': 'The AI could not answer.',
    '[stall]': 'The AI took too long.'
  });
  for (const [index, [text, message]] of failures.entries()) {
    await app.fill({ 'What was eaten?': text });
    await app.press(index ? 'Try again' : 'Estimate');
    if (!index) await agree(app);
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(app.field('What was eaten?')).toHaveValue(text);
  }

  await app.fill({ 'What was eaten?': '[refuse]' });
  for (let asked = failures.length; asked <= DAILY_LIMIT; asked++) {
    const answered = page.waitForResponse('**/ai/estimate');
    await app.press('Try again');
    await answered;
  }
  await expect(page.getByRole('alert')).toContainText('the daily limit');
  expect(told()).toHaveLength(DAILY_LIMIT);
});

test('an activity’s estimate is edited before it goes on the workout, and waits while Workouts is hidden', async ({
  app,
  page,
  told
}) => {
  await startWithAi(app);
  await openWorkout(app);
  await app.press('Estimate calories');
  await app.fill({ 'What did you do?': 'An easy run' });
  await app.press('Estimate');
  await agree(app);
  await expect(app.field('Calories burned')).toHaveValue('310');
  await expect(app.dialog).toContainText(NOTICE);
  await app.expectAccessible();
  await app.fill({ 'Calories burned': '280' });
  await app.press('Close');
  await expect(app.text('kcal')).toBeHidden();

  await app.setSwitches({ Workouts: false });
  await expect(page.getByText('Estimate calories')).toHaveCount(0);
  await app.restart();
  await app.setSwitches({ Workouts: true });
  await app.tab('Workouts').click();
  await app.press('Estimate calories');
  await app.saveSheet();
  await expect(app.text('kcal').locator('..')).toHaveText('280kcal');
  expect(told()).toEqual([['An easy run']]);
});

test('chosen suggestions join a schedule, and only those new to the library are added to it', async ({
  app,
  page
}) => {
  const [squat, plank] = MOCK_ANSWERS.suggest.exercises;
  const exercises = [
    { ...squat, name: 'Goblet Squats', sets: 4, reps: 6 },
    { ...plank, name: 'Bear hold' },
    { ...squat, name: 'Frog jump' }
  ];
  await startWithAi(app);
  await app.tab('Workouts').click();
  await app.press('Add schedule');
  await app.fill({ Name: 'Legs' });
  await app.press('Suggest exercises');
  await app.fill({
    'What do you want to train?': `[say] ${JSON.stringify({ exercises })}`
  });
  await app.press('Suggest');
  await agree(app);
  await page.getByRole('checkbox', { name: 'Frog jump' }).uncheck();
  await expect(app.dialog).toContainText(NOTICE);
  await app.expectAccessible();
  await app.press('Add to schedule');

  await expect(app.field('Sets: Goblet squat')).toHaveValue('4');
  await expect(app.field('Reps: Goblet squat')).toHaveValue('6');
  await expect(app.field('Seconds: Bear hold')).toHaveValue('45');
  await app.press('Save');
  await expect(app.button('Start Legs')).toBeVisible();
  await app.restart('/exercises');
  for (const [name, count] of [
    ['Goblet', 1],
    ['Frog', 0],
    ['Bear hold', 1]
  ]) {
    await app.fill({ 'Search exercises': name });
    await expect(app.row(new RegExp(`^${name}`))).toHaveCount(count);
  }
});
