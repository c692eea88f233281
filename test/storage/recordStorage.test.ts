import * as v from 'valibot';

import { RecordStorage } from '@/storage/RecordStorage';

import { MemoryStorage } from '../fakes/MemoryStorage';

const NAME_RECORD = { key: 'name', schema: v.string(), migrations: [] };

function createRecords(storedText?: string) {
  const storage = new MemoryStorage(storedText === undefined ? {} : { name: storedText });
  const onIssueChange = jest.fn();
  return {
    storage,
    onIssueChange,
    records: new RecordStorage(storage, { onIssueChange, logError: jest.fn() }),
  };
}

it('writes the format version with the value', () => {
  const { storage, records } = createRecords();

  records.writeRecord(NAME_RECORD, 'Home');

  expect(storage.getString('name')).toBe('{"version":1,"data":"Home"}');
});

describe('an unreadable value', () => {
  it.each(['', '{"version":1,"da', 'null', '{"version":1,"data":7}'])(
    'is copied to a backup key: %j',
    storedText => {
      const { storage, records } = createRecords(storedText);

      expect(records.readRecord(NAME_RECORD)).toBeUndefined();
      expect(storage.getString('backup:name:0')).toBe(storedText);
    },
  );

  it('is backed up once however often it is read', () => {
    const { storage, records } = createRecords('{');

    records.readRecord(NAME_RECORD);
    records.readRecord(NAME_RECORD);

    expect(storage.getAllKeys().filter(key => key.startsWith('backup:'))).toEqual([
      'backup:name:0',
    ]);
  });

  it('does not replace an earlier backup', () => {
    const { storage, records } = createRecords('first');
    records.readRecord(NAME_RECORD);

    storage.setString('name', 'second');
    records.readRecord(NAME_RECORD);

    expect(storage.getString('backup:name:0')).toBe('first');
    expect(storage.getString('backup:name:1')).toBe('second');
  });

  it('is backed up before it is overwritten when storage was full', () => {
    const { storage, records } = createRecords('{');
    storage.isFull = true;
    records.readRecord(NAME_RECORD);

    storage.isFull = false;
    records.writeRecord(NAME_RECORD, 'Home');

    expect(storage.getString('backup:name:0')).toBe('{');
  });
});

it('keeps the valid items of a list with an invalid one', () => {
  const storedText = '{"version":1,"data":["Home",7,"Work"]}';
  const { storage, records } = createRecords(storedText);

  expect(records.readList(NAME_RECORD)).toEqual(['Home', 'Work']);
  expect(storage.getString('backup:name:0')).toBe(storedText);
});

it('never overwrites a newer format', () => {
  const storedText = '{"version":2,"data":{"text":"Home"}}';
  const { storage, records, onIssueChange } = createRecords(storedText);

  records.readRecord(NAME_RECORD);
  records.writeRecord(NAME_RECORD, 'Work');

  expect(storage.getString('name')).toBe(storedText);
  expect(onIssueChange).toHaveBeenCalledWith('newerFormat', true);
});

it('writes the latest value once storage has free space', () => {
  const { storage, records } = createRecords();
  storage.isFull = true;
  records.writeRecord(NAME_RECORD, 'Home');
  records.writeRecord(NAME_RECORD, 'Work');

  storage.isFull = false;
  records.flushPendingWrites();

  expect(records.readRecord(NAME_RECORD)).toBe('Work');
});

describe('a record with migrations', () => {
  const record = {
    key: 'name',
    schema: v.object({ text: v.string(), isPinned: v.boolean() }),
    migrations: [
      v.pipe(
        v.string(),
        v.transform(text => ({ text })),
      ),
      v.pipe(
        v.looseObject({}),
        v.transform(item => ({ ...item, isPinned: false })),
      ),
    ],
  };

  it.each([
    '{"version":1,"data":"Home"}',
    '{"version":2,"data":{"text":"Home"}}',
    '{"version":3,"data":{"text":"Home","isPinned":false}}',
  ])('reads %s as the current version', storedText => {
    const { records } = createRecords(storedText);

    expect(records.readRecord(record)).toEqual({ text: 'Home', isPinned: false });
  });

  it('migrates the valid items of a list', () => {
    const { records } = createRecords('{"version":1,"data":[7,"Home"]}');

    expect(records.readList(record)).toEqual([{ text: 'Home', isPinned: false }]);
  });

  it('is written with its own version', () => {
    const { storage, records } = createRecords();

    records.writeList(record, []);

    expect(storage.getString('name')).toBe('{"version":3,"data":[]}');
  });
});
