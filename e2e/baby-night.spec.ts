import { invite, join, signUp, sync } from './support/account';
import { expect, test } from './support/app';
import { addBaby, addBottle } from './support/baby';

test('two caregivers’ night ends with the same two days on both phones', async ({
  newDevice
}) => {
  test.slow();
  const both = [await newDevice(), await newDevice()];
  const [a, b] = both;
  const each = step => Promise.all(both.map(step));
  const setClocks = time => each(app => app.page.clock.setSystemTime(time));
  const totalOf = (app, day) => app.heading(day).locator('..');

  await each(app => app.page.clock.install({ time: '2026-03-03T22:30:00Z' }));
  await each(app => app.start());
  await each(app => signUp(app, 'carer'));
  await a.tab('Baby').click();
  await addBaby(a);
  await addBottle(a, '90');
  await join(b, await invite(a, 'Ada'));
  await expect(b.row('Bottle · 90 ml')).toBeVisible();
  await b.setSwitches({ Baby: false });

  // Only the time is set: it is last night's, not the coming night's.
  await a.page.context().setOffline(true);
  await setClocks('2026-03-04T00:15:00Z');
  await each(app => app.page.clock.fastForward('01:00'));
  await a.press('Breast');
  await a.fill({ Duration: '20', Time: '23:50' });
  await expect(a.field('Date')).toHaveValue('2026-03-03');
  await a.saveSheet();
  await a.press('Poop');
  await a.saveSheet();
  await a.page.context().setOffline(false);
  await sync(a);

  await sync(b);
  await b.openSettings('Sections');
  await b.toggle('Baby').check();
  await expect(b.text('2 new entries while Baby was off')).toBeVisible();
  await b.leaveSettings();
  await b.tab('Baby').click();
  await b.press('Bottle');
  await b.saveSheet();
  await sync(b);
  await sync(a);

  for (const app of both) {
    await app.tab('Baby').click();
    await expect(totalOf(app, 'Today')).toHaveText(
      'Today1 feed · 90 ml · 1 poop'
    );
    await expect(totalOf(app, 'Yesterday')).toHaveText(
      'Yesterday2 feeds · 90 ml · 20 min'
    );
  }
});
