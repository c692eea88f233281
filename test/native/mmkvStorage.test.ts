import { createMMKV } from 'react-native-mmkv';

import { createArchiveStorage, createCacheStorage, createUserStorage } from '@/native/mmkvStorage';

// Under Jest, `createMMKV` returns the library's own in-memory instance.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

it('reads a written value', () => {
  const storage = createUserStorage();

  storage.setString('place', 'Türkiye');

  expect(storage.getString('place')).toBe('Türkiye');
});

it('returns undefined for a missing key', () => {
  expect(createUserStorage().getString('missing')).toBeUndefined();
});

it('does not list a removed key', () => {
  const storage = createCacheStorage();
  storage.setString('first', '1');
  storage.setString('second', '2');

  storage.removeKey('first');

  expect(storage.getAllKeys()).toEqual(['second']);
});

it('keeps user records and the cache in separate files', () => {
  createMMKV.mockClear();

  createUserStorage();
  createCacheStorage();

  const [[userConfiguration], [cacheConfiguration]] = createMMKV.mock.calls;
  expect(userConfiguration.id).not.toBe(cacheConfiguration.id);
});

it('recovers a damaged user file instead of discarding it', () => {
  createUserStorage();

  expect(createMMKV).toHaveBeenLastCalledWith(
    expect.objectContaining({ recoveryStrategy: 'recover-on-error' }),
  );
});

it('opens the archive file at its first use', async () => {
  createMMKV.mockClear();
  const storage = createArchiveStorage();
  expect(createMMKV).not.toHaveBeenCalled();

  await storage.writeText('key', 'text');

  expect(await storage.readText('key')).toBe('text');
});
