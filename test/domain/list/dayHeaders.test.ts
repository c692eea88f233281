import { insertDayHeaders } from '@/domain/list/dayHeaders';

import { createEvent } from '../../support/factories';

const createEventAt = (isoTime: string) => createEvent({ timeUtc: Date.parse(isoTime) });

it('starts a day at local midnight', () => {
  const events = ['2026-10-10T00:01+09:00', '2026-10-09T23:59+09:00'].map(createEventAt);

  expect(insertDayHeaders(events, 'Asia/Tokyo')).toEqual([
    Date.parse('2026-10-10T00:00+09:00'),
    events[0],
    Date.parse('2026-10-09T00:00+09:00'),
    events[1],
  ]);
});

it('keeps a 25-hour day under one header', () => {
  const events = ['2026-10-25T23:50+01:00', '2026-10-25T00:10+02:00'].map(createEventAt);

  expect(insertDayHeaders(events, 'Europe/Rome')).toEqual([
    Date.parse('2026-10-25T00:00+02:00'),
    ...events,
  ]);
});

it('starts a day whose midnight is skipped at 01:00', () => {
  const events = ['2026-09-06T09:00-03:00'].map(createEventAt);

  expect(insertDayHeaders(events, 'America/Santiago')[0]).toBe(
    Date.parse('2026-09-06T01:00-03:00'),
  );
});
