import { expect, onTestFinished, test } from 'vitest';
import { accountsOn, httpApi, outcomeOf, weight } from './support/devices';
import { canStartCluster, startCluster } from './support/postgres';
import { runCommand, startProcess } from './support/server-process';
import { STORES } from './support/test-server';

async function serve(env) {
  const server = await startProcess(env);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

test(
  'the embedded database has one user at a time, and a kill starts a new epoch',
  { timeout: 180_000 },
  async () => {
    const { env, drop } = await STORES.PGlite();
    onTestFinished(drop);
    let server = await serve(env);
    const moving = token => httpApi({ toString: () => server.url }, token);
    const phone = await accountsOn(moving).signUp();
    await phone.send(weight());
    await expect(startProcess(env)).rejects.toThrow('Another process is using');

    expect((await server.stop()).code).toBe(0);
    server = await serve(env);
    expect((await phone.send()).resend).toBe(false);

    await server.stop('SIGKILL');
    const { output } = await runCommand(
      ['reset-password', phone.user.email],
      env
    ).ended;
    server = await serve(env);
    const password = /New password: (\S+)/.exec(output)[1];
    const { token } = await moving().login({ ...phone.user, password });
    const answer = await moving(token).sync({ cursors: phone.cursors });
    expect(answer).toMatchObject({
      resend: true,
      changes: [{ record: { kg: 70 } }]
    });
  }
);

test.skipIf(!canStartCluster)(
  'two processes start together, survive a database restart, and log no secrets',
  { timeout: 180_000 },
  async () => {
    const cluster = await startCluster();
    onTestFinished(cluster.stop);
    const env = { DATABASE_URL: cluster.url, LOG_LEVEL: 'info' };
    const [one, two] = await Promise.all([serve(env), serve(env)]);
    const phone = await accountsOn(token => httpApi(one.url, token)).signUp(
      'private@example.com'
    );

    await cluster.control('stop');
    const failure = await phone.send(weight()).catch(error => error);
    expect((await fetch(`${two.url}/health`)).status).toBe(503);
    await cluster.control('start');
    expect(failure).toMatchObject({ status: 500, code: 'server_error' });
    expect(await outcomeOf(phone.send(weight()))).toBe('ok');

    const { code, output } = await one.stop();
    expect(code).toBe(0);
    expect(output).toContain('request failed');
    expect(output + failure.message).not.toMatch(
      /select |params|private@|bearer/i
    );
  }
);

test('a bad setting is named', async () => {
  expect(await runCommand([], { PORT: 'eighty' }).ended).toEqual({
    code: 1,
    output: expect.stringContaining('PORT')
  });
});
