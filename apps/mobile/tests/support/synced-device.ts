import { runCycle } from '@/sync/cycle';
import { claimLogbook } from '@/sync/keeper.repository';
import { listNotSynced } from '@/sync/not-synced.repository';
import { openLogbook } from '@/db/logbook';
import { connectSqlite } from './sqlite';

const PASSWORD = 'a long password';
export const SECTION_KEYS = ['workouts', 'mood', 'baby'];

/** A device with real SQLite, a layout of its own, and the app's sync cycle. */
export async function newDevice(server, email) {
  let connection = connectSqlite();
  const device = {
    logbook: await openLogbook(connection),
    layout: {
      sections: SECTION_KEYS.map((key, order) => ({
        key,
        enabled: true,
        order,
        changedAt: null
      })),
      orderChangedAt: null
    },
    async signIn(address = email) {
      const credentials = { email: address, password: PASSWORD };
      const { login, signup } = server.apiFor();
      const { token, user } = await login(credentials).catch(() =>
        signup(credentials)
      );
      Object.assign(device, { user, api: server.apiFor(token) });
      await claimLogbook(device.logbook, user.id);
    },
    sync: () =>
      runCycle({
        logbook: device.logbook,
        userId: device.user.id,
        api: device.api,
        layout: {
          get: () => device.layout,
          set: layout => (device.layout = layout)
        }
      }),
    async restart() {
      connection = connectSqlite(connection.sqlite.serialize());
      device.logbook = await openLogbook(connection);
    },
    write: work => device.logbook.write(work),
    save: (type, fields) => device.write(tx => tx.save(type, fields)),
    records: async type =>
      (await device.logbook.read(tx => tx.livePage(type, '', 1e6))).map(
        ({ record }) => record
      ),
    notSynced: () => listNotSynced(device.logbook.db),
    sql: text => connection.run(text),
    deleteAccount: () => device.api.deleteAccount(PASSWORD)
  };
  if (email) await device.signIn();
  return device;
}

export const bottle = (subjectId, ml = 120) => ({
  subjectId,
  at: '2027-01-03T12:00:00.000Z',
  type: 'bottle',
  ml
});

export async function shareBaby(owner, member, id) {
  const baby = id
    ? { id }
    : await owner.save('Subject', { kind: 'baby', name: 'Zoë' });
  await owner.sync();
  const share = await owner.api.share({ subjectId: baby.id });
  await member.api.redeem(share.inviteCode);
  await member.sync();
  return { babyId: baby.id, share };
}

export async function syncAll(...devices) {
  for (const device of [...devices, ...devices]) await device.sync();
}
