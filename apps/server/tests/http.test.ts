import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { onEachDatabase } from './support/test-server';

const HASHED = `entry-${'a1'.repeat(16)}.js`;

onEachDatabase(server => {
  test('reports its health, with security headers', async () => {
    const { status, body, headers } = await server.call('GET /health');
    expect([status, body]).toEqual([200, { status: 'ok' }]);
    expect(headers['x-content-type-options']).toBe('nosniff');
    expect(headers['cache-control']).toBe('no-store');
    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers['content-security-policy']).not.toContain('upgrade');
  });

  test('serves the web build, caching only hashed files for long', async () => {
    const WEB_DIR = await mkdtemp(join(tmpdir(), 'logbook-web-'));
    onTestFinished(() => rm(WEB_DIR, { recursive: true }));
    await writeFile(join(WEB_DIR, 'index.html'), '<p>app');
    await writeFile(join(WEB_DIR, HASHED), 'code');
    await writeFile(join(WEB_DIR, `${HASHED}.gz`), gzipSync('code'));
    const { call } = await server.withSettings({ WEB_DIR });
    const headers = { accept: 'text/html', 'accept-encoding': 'gzip, br' };

    for (const path of ['/', '/baby/log?x=1', '/sync']) {
      expect(await call(`GET ${path}`, { headers })).toMatchObject({
        status: 200,
        body: '<p>app',
        headers: { 'cache-control': 'no-cache' }
      });
    }
    expect((await call(`GET /${HASHED}`, { headers })).headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'public, max-age=31536000, immutable'
    });
    expect(await call('GET /missing.js')).toMatchObject({
      status: 404,
      body: { code: 'not_found' }
    });
  });
});
