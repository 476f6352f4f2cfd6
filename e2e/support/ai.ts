import { startAiProvider } from '../../apps/server/tests/support/ai-provider';
import { signUp } from './account';
import { test as base, expect } from './app';
import { serveApp } from './server';
import { logWorkout } from './workouts';

export const NOTICE = 'Made by AI, and may be wrong. Not medical advice.';
export const DAILY_LIMIT = 8;

/** On a server of its own, which relays to the mock provider. */
export const test = base.extend({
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

export async function switchAi(app, on) {
  await app.openSettings();
  await app.toggle('AI').setChecked(on);
  await app.press('Back');
}

export async function startWithAi(app) {
  await app.start();
  const email = await signUp(app, 'ai');
  await switchAi(app, true);
  return email;
}

export const agree = app => app.press('Agree and send');

export async function openAddFood(app) {
  await app.tab('Nutrition').click();
  await app.press('Add food');
}

export async function openWorkout(app) {
  await app.tab('Workouts').click();
  await logWorkout(app);
  await app.press('View');
  await expect(app.button('Edit workout')).toBeVisible();
}
