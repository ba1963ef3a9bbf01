import { z } from 'zod';
import { MemoryKeyValueStore } from '../../../dev/simulation/memoryStores';
import { Storage } from '../../../src/services/storage/Storage';

const LIST_FORMAT = { key: 'test', recordSchema: z.number() };
const PREFERENCE_FORMAT = {
  key: 'test',
  schema: z.object({ volume: z.number(), theme: z.string() }),
  defaults: { volume: 1, theme: 'dark' },
};

function createStorage(storedText) {
  const keyValueStore = new MemoryKeyValueStore();
  keyValueStore.setString('test', storedText);
  return { keyValueStore, storage: new Storage(keyValueStore) };
}

it('migrates data from an older format version', () => {
  const { storage } = createStorage('{"version":1,"data":["7"]}');

  const list = storage.openList({ ...LIST_FORMAT, migrations: [(data) => data.map(Number)] });

  expect(list.getState()).toEqual([7]);
});

it('keeps the valid records of a corrupt list', () => {
  const { storage } = createStorage('{"version":1,"data":[1,"x",3]}');

  expect(storage.openList(LIST_FORMAT).getState()).toEqual([1, 3]);
});

it('keeps the valid fields of corrupt preferences', () => {
  const { storage } = createStorage('{"version":1,"data":{"volume":"x","theme":"light"}}');

  expect(storage.openPreferences(PREFERENCE_FORMAT).getState()).toEqual({
    volume: 1,
    theme: 'light',
  });
});

it('reports corrupt data', () => {
  const { storage } = createStorage('{"vers');

  storage.openList(LIST_FORMAT);

  expect(storage.store.getState().problem).toEqual({ type: 'corrupt', key: 'test' });
});

it('keeps the corrupt text after the store is overwritten', () => {
  const { storage, keyValueStore } = createStorage('{"vers');

  storage.openList(LIST_FORMAT).save([1]);

  expect(keyValueStore.getString('test.corrupt')).toBe('{"vers');
});

it('leaves a list unchanged when the disk is full', () => {
  const { storage, keyValueStore } = createStorage('{"version":1,"data":[1]}');
  const list = storage.openList(LIST_FORMAT);
  keyValueStore.isFull = true;

  expect(() => list.save([1, 2])).toThrow('Could not write key test');
  expect(list.getState()).toEqual([1]);
});

it('reports a preference that cannot be written', () => {
  const { storage, keyValueStore } = createStorage('{"version":1,"data":{}}');
  keyValueStore.isFull = true;

  storage.openPreferences(PREFERENCE_FORMAT).update({ volume: 2 });

  expect(storage.store.getState().problem).toEqual({ type: 'writeFailed', key: 'test' });
});
