import { groupSequences } from '@/domain/sequences/sequence';
import { layOutSequenceChart } from '@/domain/sequences/sequenceChart';
import { MINUTE_MS } from '@/domain/time';
import { runToCompletion } from '@/scheduling/steps';

import { createEvent, NOW_UTC } from '../../support/factories';

const PLOT_SIZE = { width: 300, height: 120 };

function createShock(magnitude, minute) {
  return createEvent({ magnitude, timeUtc: NOW_UTC + minute * MINUTE_MS });
}

function layOutEvents(events, selectedEvent = events[0]) {
  const [sequence] = runToCompletion(groupSequences(events));
  return layOutSequenceChart(sequence, selectedEvent, PLOT_SIZE);
}

describe('layOutSequenceChart', () => {
  it('draws a grid line at each whole magnitude, with the weakest at the bottom', () => {
    expect(layOutEvents([createShock(6, 0), createShock(4.2, 60)]).gridLines).toEqual([
      { magnitude: 4, y: 120 },
      { magnitude: 5, y: 60 },
      { magnitude: 6, y: 0 },
    ]);
  });

  it('gives finite positions to events of equal time and magnitude', () => {
    const { peaks } = layOutEvents([createShock(3, 0), createShock(3, 0)]);

    expect(peaks).toMatchObject([{ x: 150, y: 120 }]);
  });

  it('bounds the number of dots for thousands of aftershocks', () => {
    const aftershocks = Array.from({ length: 5000 }, (_, index) =>
      createShock(4 + (index % 10) / 10, index),
    );

    const { dotsByClass } = layOutEvents([createShock(8.8, 0), ...aftershocks]);

    expect(dotsByClass.flat().length).toBeLessThan(600);
  });

  it('draws every foreshock that is counted, however early', () => {
    const events = [
      createShock(6, 0),
      createShock(5, -60),
      createShock(4.5, -9000),
      createShock(4, -30_000),
    ];

    expect(layOutEvents(events).dotsByClass.flat()).toHaveLength(4);
  });

  it('labels the selected event before stronger ones', () => {
    const events = [createShock(7, 0), createShock(3, 600)];

    expect(layOutEvents(events, events[1]).peaks.map(peak => peak.event.magnitude)).toEqual([3, 7]);
  });

  it('omits a label that would overlap another', () => {
    const events = [createShock(7, 0), createShock(6.9, 1), createShock(3, 600)];

    expect(layOutEvents(events).peaks.map(peak => peak.event.magnitude)).toEqual([7, 3]);
  });
});
