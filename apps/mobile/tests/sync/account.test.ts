import { expect, test } from 'vitest';
import { serverInput } from '@/features/account/account.rules';

test.each([
  [' Logbook.Example.org/ ', 'https://logbook.example.org'],
  ['https://example.org:8443/api/?x=1#y', 'https://example.org:8443/api'],
  ['http://192.168.1.20:4000', 'http://192.168.1.20:4000'],
  ['http://localhost:4000/', 'http://localhost:4000'],
  ['http://example.org', undefined],
  ['http://10.example.org', undefined],
  ['ftp://example.org', undefined],
  ['two words', undefined],
  ['', undefined]
])('the server address %j is %j', (typed, address) => {
  expect(serverInput.safeParse(typed).data).toBe(address);
});
