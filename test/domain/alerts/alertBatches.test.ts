import { groupAlerts } from '@/domain/alerts/alertBatches';

import { createPendingAlert } from '../../support/alertFactories';
import { createReport } from '../../support/factories';

function groupMagnitudes(newMagnitudes: number[], deferredMagnitudes: number[] = []) {
  const alerts = [...newMagnitudes, ...deferredMagnitudes].map((magnitude, index) =>
    createPendingAlert({
      report: createReport({ magnitude }),
      wasDeferred: index >= newMagnitudes.length,
    }),
  );
  return groupAlerts(alerts).map(batch => batch.map(({ report }) => report.magnitude));
}

describe('groupAlerts', () => {
  it('sends three alerts separately', () => {
    expect(groupMagnitudes([5, 7, 6])).toEqual([[7], [6], [5]]);
  });

  it('sends the strongest of four separately and the rest as one summary', () => {
    expect(groupMagnitudes([5, 8, 7, 6])).toEqual([[8], [7, 6, 5]]);
  });

  it('sends any number of deferred alerts as one summary', () => {
    expect(groupMagnitudes([], [5, 8, 7, 6])).toEqual([[8, 7, 6, 5]]);
  });

  it('sends a new alert apart from the summary of two deferred ones', () => {
    expect(groupMagnitudes([5], [6, 7])).toEqual([[7, 6], [5]]);
  });

  it('sends one summary when new and deferred alerts together exceed three', () => {
    expect(groupMagnitudes([5, 8], [6, 7])).toEqual([[8], [7, 6, 5]]);
  });
});
