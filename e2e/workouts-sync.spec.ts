import { endSignIn, enter, signIn, signUp, sync } from './support/account';
import { expect, test } from './support/app';
import { logWorkout } from './support/workouts';

test.describe.configure({ timeout: 240_000 });

const setOffline = (app, isOffline) => app.page.context().setOffline(isOffline);

async function logOffline(app, weight) {
  await setOffline(app, true);
  await app.tab('Workouts').click();
  await logWorkout(app, weight, '10');
}

async function expectVolumes(app, volumes) {
  await app.restart('/workouts/history');
  await expect(app.row(/1 set/)).toContainText(volumes);
  await expect(app.row(/1 set/)).toHaveCount(volumes.length);
}

test('a workout on each of two offline devices ends up on both', async ({
  app,
  newDevice
}) => {
  const second = await newDevice();
  await Promise.all([app.start(), second.start()]);
  await signIn(second, await signUp(app, 'lifter'));
  await logOffline(app, '60');
  await logOffline(second, '70');

  for (const device of [app, second, app]) {
    await setOffline(device, false);
    await sync(device);
  }
  await expectVolumes(app, ['700 kg', '600 kg']);
  await expectVolumes(second, ['700 kg', '600 kg']);
});

test('an unsent workout outlasts a 401, and is uploaded once', async ({
  app,
  newDevice
}) => {
  await app.start();
  const email = await signUp(app, 'lifter');
  await logOffline(app, '60');
  await endSignIn(app);
  await setOffline(app, false);
  await expect(app.text('You were signed out')).toBeVisible();
  await expectVolumes(app, ['600 kg']);

  await app.restart('/settings/account');
  await enter(app, email);
  await expect(app.text('Nothing waiting')).toBeVisible();
  const second = await newDevice();
  await second.start();
  await signIn(second, email);
  await expectVolumes(second, ['600 kg']);
});
