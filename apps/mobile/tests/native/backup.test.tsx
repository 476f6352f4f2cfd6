import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { followUp } from '@/features/backup/follow-up';
import { mmkvContents } from '../support/mmkv';
import { fillPhone, launch, press, settle, tabNames } from './support/app';
import { phone } from './support/phone';

const mockFiles = new Map();

jest.mock('expo-file-system', () => {
  const uriOf = parts => parts.map(part => part.uri ?? part).join('/');
  function Directory(...parts) {
    return { uri: uriOf(parts), exists: false, create() {} };
  }
  function File(...parts) {
    const uri = uriOf(parts);
    return {
      uri,
      size: mockFiles.get(uri)?.length,
      create: () => mockFiles.set(uri, ''),
      delete: () => mockFiles.delete(uri),
      text: async () => mockFiles.get(uri),
      write: (text, { append }) =>
        mockFiles.set(uri, (append ? mockFiles.get(uri) : '') + text)
    };
  }
  return { Directory, File, Paths: { cache: 'cache' } };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({
    assets: [{ uri: 'picked', name: 'b.json' }]
  })
}));

test('a backup goes to the share sheet, and first run on a new phone restores it', async () => {
  await fillPhone();
  await launch('/settings/data');
  await press('button', 'Export backup');
  const [[uri, { mimeType }]] = shareAsync.mock.calls;
  expect(mimeType).toBe('application/json');

  mockFiles.set('picked', mockFiles.get(uri));
  mmkvContents.clear();
  phone.reset();
  await launch('/baby');
  await press('button', 'Restore a backup');
  await press('button', 'Import');
  await settle();
  expect(screen.getByText('Bottle · 120 ml')).toBeOnTheScreen();
  expect(mockFiles.has('picked')).toBe(false);
});

test('an export ends though the share sheet never answers', async () => {
  shareAsync.mockReturnValueOnce(new Promise(() => {}));
  await fillPhone();
  await launch('/settings/data');
  await press('button', 'Export backup');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByRole('button', { name: 'Export backup' })).toBeEnabled();
});

test('a section is erased from its sheet', async () => {
  await fillPhone();
  await launch('/settings/data');
  await press('button', 'Erase Baby');
  await press('button', 'Erase 1 entry');
  expect(screen.getByText('Baby was erased.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Erase Baby' })).toBeDisabled();
});

test('a restore that was killed after its commit is completed at the next start', async () => {
  await fillPhone();
  const sections = [{ key: 'baby', enabled: false, order: 0 }];
  followUp.set({ restore: { sections }, needsRecords: true });
  await launch('/more');
  expect(tabNames()).not.toContain('Baby');
});
