import { moodIdOf } from '@logbook/core/ids';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { withSwitch } from '@/sections/layout';
import { ApiError } from '@/sync/api/request';
import { countWaiting } from '@/sync/queue.repository';
import { createMemoryServer } from '../support/memory-api';
import {
  bottle,
  newDevice,
  SECTION_KEYS,
  shareBaby,
  syncAll
} from '../support/synced-device';

afterEach(() => vi.restoreAllMocks());

const FAULTS = {
  none: call => call(),
  lostRequest: () => Promise.reject(new ApiError('unreachable')),
  lostAnswer: call => (call(), Promise.reject(new ApiError('timeout'))),
  repeated: call => (call(), call())
};

const ACTIONS = {
  async feed({ device, babyId, made }, serial) {
    if (!(await device.records('Subject')).length) return;
    made.add(
      (await device.save('BabyEvent', { ...bottle(babyId), note: `${serial}` }))
        .id
    );
  },
  async weigh({ device, made }) {
    made.add(
      (await device.save('WeightLog', { date: '2027-01-03', kg: 70 })).id
    );
  },
  // Two dates only, so that devices collide.
  mood({ device }, serial) {
    const date = `2027-01-0${1 + (serial % 2)}`;
    return device.save('MoodEntry', {
      id: moodIdOf(date),
      date,
      mood: 3,
      note: `${serial}`
    });
  },
  async edit({ device }, serial) {
    const [feed] = (await device.records('BabyEvent')).sort(
      (a, b) => a.note - b.note
    );
    if (feed)
      await device.write(tx => tx.update('BabyEvent', feed.id, { ml: serial }));
  },
  async remove({ device, removed }) {
    const [feed] = (await device.records('BabyEvent')).sort(
      (a, b) => a.note - b.note
    );
    if (!feed) return;
    removed.add(feed.id);
    await device.write(tx => tx.remove('BabyEvent', [feed.id]));
  },
  flip({ device }, serial) {
    device.layout = withSwitch(
      device.layout,
      SECTION_KEYS[serial % 3],
      serial % 2 === 0,
      Date.now()
    );
  },
  sync: ({ device }) => device.sync(),
  restart: ({ device }) => device.restart(),
  async shareOrRevoke({ devices: [owner, , member], babyId }) {
    const share = (await owner.api.shares(babyId)).shares.find(
      ({ status }) => status === 'active'
    );
    if (share) await owner.api.revoke(share.id);
    else
      await member.api.redeem(
        (await owner.api.share({ subjectId: babyId })).inviteCode
      );
  },
  backUp: world => void (world.backup = world.server.backUp()),
  loseData: ({ server, backup }) => server.loseDataSince(backup)
};

const step = fc.record({
  on: fc.nat(2),
  action: fc.constantFrom(
    ...Object.keys(ACTIONS),
    'sync',
    'sync',
    'sync',
    'feed'
  ),
  faults: fc.array(fc.constantFrom(...Object.keys(FAULTS)), { maxLength: 3 })
});
const skew = fc.constantFrom(0, 30_000, -30_000, 86_400_000, -86_400_000);

async function simulate(skews, steps) {
  let [time, deviceSkew] = [Date.UTC(2027, 0, 6), 0];
  vi.spyOn(Date, 'now').mockImplementation(() => time + deviceSkew);
  const server = createMemoryServer({ now: () => time, pageRecords: 3 });
  const devices = [];
  for (const name of 'aab')
    devices.push(await newDevice(server, `${name}@example.com`));
  const [phone, tablet, member] = devices;
  const { babyId } = await shareBaby(phone, member);
  const world = {
    server,
    devices,
    babyId,
    backup: server.backUp(),
    made: new Set(),
    removed: new Set()
  };

  for (const [serial, { on, action, faults }] of steps.entries()) {
    [time, deviceSkew] = [time + 10_000 * (serial % 3), skews[on]];
    const left = [...faults];
    server.network = async call => FAULTS[left.shift() ?? 'none'](call);
    Object.assign(world, { device: devices[on] });
    try {
      await ACTIONS[action](world, serial);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
  }

  server.network = async call => call();
  deviceSkew = 0;
  const fresh = await newDevice(server, 'a@example.com');
  await syncAll(...devices, fresh);

  for (const type of ['Subject', 'BabyEvent', 'WeightLog', 'MoodEntry']) {
    for (const device of [phone, tablet])
      expect(await device.records(type)).toEqual(await fresh.records(type));
  }
  for (const device of [phone, tablet])
    expect(device.layout).toEqual(fresh.layout);
  const isMember = (await phone.api.shares(babyId)).shares.some(
    ({ status }) => status === 'active'
  );
  expect(await member.records('BabyEvent')).toEqual(
    isMember ? await fresh.records('BabyEvent') : []
  );

  const live = [
    ...(await fresh.records('BabyEvent')),
    ...(await fresh.records('WeightLog')),
    ...(await member.records('WeightLog'))
  ].map(({ id }) => id);
  expect(
    live.filter(
      (id, index) => !world.made.has(id) || live.indexOf(id) !== index
    )
  ).toEqual([]);
  // Only the end of a share may keep a new entry out, and its author still has it.
  const setAside = (await member.notSynced()).map(({ record }) => record.id);
  const accounted = new Set([...live, ...setAside, ...world.removed]);
  expect([...world.made].filter(id => !accounted.has(id))).toEqual([]);
  for (const { logbook } of devices)
    expect(await countWaiting(logbook.db)).toBe(0);
}

test(
  'three devices and two accounts converge, and no entry is lost or doubled',
  { timeout: 120_000 },
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.tuple(skew, skew, skew),
        fc.array(step, { maxLength: 60, size: 'max' }),
        simulate
      ),
      { seed: 20270106, numRuns: Number(process.env.SIMULATION_RUNS ?? 40) }
    )
);
