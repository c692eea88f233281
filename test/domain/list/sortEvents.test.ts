import { sortEvents } from '@/domain/list/sortEvents';

import { createEvent } from '../../support/factories';

it('keeps equal magnitudes newest first', () => {
  const [newest, strongest, oldest] = [4.1, 6.3, 4.1].map(magnitude => createEvent({ magnitude }));

  expect(sortEvents([newest, strongest, oldest], 'strongest', null)).toEqual([
    strongest,
    newest,
    oldest,
  ]);
});

it('sorts by distance across 180°', () => {
  const [distant, near] = [170, -179].map(longitude => createEvent({ latitude: 0, longitude }));

  expect(sortEvents([distant, near], 'nearest', { latitude: 0, longitude: 179 })).toEqual([
    near,
    distant,
  ]);
});
