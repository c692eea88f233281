import * as v from 'valibot';

import { RecordStorage } from '@/storage/RecordStorage';

import { MemoryStorage } from '../fakes/MemoryStorage';

const NAME_RECORD = { key: 'name', schema: v.string() };

function createRecords(storedText?: string) {
  const storage = new MemoryStorage(storedText === undefined ? {} : { name: storedText });
  const onIssueChange = jest.fn();
  return { storage, onIssueChange, records: new RecordStorage(storage, onIssueChange) };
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

    expect(storage.getAllKeys()).toEqual(['name', 'backup:name:0']);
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

it('writes the latest value once full storage has room', () => {
  const { storage, records } = createRecords();
  storage.isFull = true;
  records.writeRecord(NAME_RECORD, 'Home');
  records.writeRecord(NAME_RECORD, 'Work');

  storage.isFull = false;
  records.flushPendingWrites();

  expect(records.readRecord(NAME_RECORD)).toBe('Work');
});
