import { EventDetailsStorage, MAX_STORED_EVENT_COUNT } from '@/storage/EventDetailsStorage';

import { MemoryStorage } from '../fakes/MemoryStorage';
import { createReport } from '../support/factories';

const GRID_PART = { revision: 'first', data: { west: 1, values: Uint8Array.of(10, 85, 100) } };

function createStorage() {
  const memory = new MemoryStorage();
  const logError = jest.fn();
  return { memory, logError, storage: new EventDetailsStorage(memory, logError) };
}

it('reads a grid back under a former id of its event', () => {
  const { storage } = createStorage();
  const report = createReport();

  storage.writePart(report, 'grid', GRID_PART);

  expect(storage.readPart(createReport({ aliasIds: [report.id] }), 'grid')).toMatchObject(
    GRID_PART,
  );
});

it('drops the oldest event past the limit', () => {
  const { storage } = createStorage();
  const reports = Array.from({ length: MAX_STORED_EVENT_COUNT + 1 }, () => createReport());

  reports.forEach(report => storage.writePart(report, 'grid', GRID_PART));

  expect(reports.filter(report => !storage.readPart(report, 'grid'))).toEqual([reports[0]]);
});

it.each(['{"formatVersion":0,"revision":"first","data":{}}', '{"form', 'null'])(
  'ignores the stored value %s',
  text => {
    const { memory, storage } = createStorage();
    const report = createReport();
    storage.writePart(report, 'grid', GRID_PART);

    memory.getAllKeys().forEach(key => memory.setString(key, text));

    expect(storage.readPart(report, 'grid')).toBeNull();
  },
);

it('logs a failed write', () => {
  const { memory, logError, storage } = createStorage();
  jest.spyOn(memory, 'setString').mockImplementation(() => {
    throw new Error('Disk full');
  });

  storage.writePart(createReport(), 'grid', GRID_PART);

  expect(logError).toHaveBeenCalledTimes(1);
});
