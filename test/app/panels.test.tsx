import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { UnsupportedGlobeView } from '../../dev/fakes/UnsupportedGlobeView';
import { createTestServices } from '../support/createTestServices';
import { pressMarker } from '../support/eventSheet';
import { createReport } from '../support/factories';
import { launchApp, pressButton, pressControl, renderApp } from '../support/renderApp';
import { renderWithGlobeProps } from '../support/renderWithGlobeProps';

const japanReport = createReport({ magnitude: 5.1 });
const chileReport = createReport({ magnitude: 6.2, latitude: -33, longitude: -72 });
const reports = [japanReport, chileReport];

async function pressFirstRow() {
  await fireEvent.press((await screen.findAllByTestId('event-row'))[0]);
}

describe('the globe under a panel', () => {
  it('selects the event of another marker', async () => {
    const { getGlobeProps } = await renderWithGlobeProps({ reports });
    await pressMarker(japanReport.id);

    await pressMarker(chileReport.id);

    expect(screen.getByRole('heading', { name: /^Magnitude 6.2/ })).toBeVisible();
    expect(getGlobeProps().selectedEvent.id).toBe(chileReport.id);
  });

  it('has no selection after one press of Close', async () => {
    const { getGlobeProps } = await renderWithGlobeProps({ reports });
    await pressMarker(japanReport.id);
    await pressMarker(chileReport.id);

    await pressButton('Close');

    expect(getGlobeProps().selectedEvent).toBeNull();
  });

  it('is drawn when the panel opens from the List', async () => {
    const { getGlobeProps } = await renderWithGlobeProps({ reports });
    await pressButton('List');
    expect(getGlobeProps().isCovered).toBe(true);

    await pressFirstRow();

    expect(getGlobeProps().isCovered).toBe(false);
  });

  it('keeps the scene of the mode', async () => {
    const { services, getGlobeProps } = await renderWithGlobeProps({ reports, tier: 'pro' });
    await pressButton('Playback');

    await act(() => services.notifier.tapNotification({ eventId: japanReport.id }));

    expect(getGlobeProps()).toMatchObject({
      scene: { kind: 'playback' },
      selectedEvent: { id: japanReport.id },
    });
  });
});

it('keeps the globe mounted across a change of mode', async () => {
  const { stores } = await renderApp({ reports, tier: 'pro' });
  const { controller } = stores.globe.getState();

  await pressButton('Playback');

  expect(stores.globe.getState().controller).toBe(controller);
});

it.each([
  ['is still loading', () => null],
  ['is unsupported', UnsupportedGlobeView],
])('opens a panel while the globe %s', async (_, GlobeView) => {
  await launchApp(createTestServices({ reports }), { GlobeView });

  await pressButton(/Strongest/);

  expect(screen.getByRole('heading', { name: /^Magnitude 6.2/ })).toBeVisible();
});

it('closes a modal sheet when a notification opens a panel', async () => {
  const { services } = await renderApp({ reports });
  await pressButton('Filters');

  await act(() => services.notifier.tapNotification({ eventId: japanReport.id }));
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'List' })).toBeVisible();
});

describe('closing a panel', () => {
  it('returns to the List with its sort order, also after Fly to', async () => {
    await renderApp({ reports });
    await pressButton('List');
    await pressControl('radio', 'Strongest');
    await pressFirstRow();
    await pressButton('Fly to');

    await pressButton('Close');

    expect(screen.getByRole('radio', { name: 'Strongest' })).toBeChecked();
  });

  it('returns to Home when a tap on a marker replaced the Layers panel', async () => {
    await renderApp({ reports });
    await fireEvent.press(screen.getByTestId('open-layers'));
    await pressMarker(japanReport.id);

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'List' })).toBeVisible();
  });

  it('leaves an earlier panel as it was', async () => {
    const { services, getGlobeProps } = await renderWithGlobeProps({ reports });
    await pressMarker(japanReport.id);
    await pressButton('Show more');
    await act(() => services.notifier.tapNotification({ eventId: null }));
    await act(() => services.notifier.tapNotification({ eventId: chileReport.id }));

    await pressButton('Close');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Show less' })).toBeVisible();
    expect(getGlobeProps().selectedEvent.id).toBe(japanReport.id);
  });

  it('returns to Search with its text', async () => {
    await renderApp({ reports, tier: 'pro' });
    await pressButton('Search');
    await fireEvent.changeText(screen.getByDisplayValue(''), 'japan');
    await pressFirstRow();

    await pressButton('Close');

    expect(screen.getByDisplayValue('japan')).toBeVisible();
  });
});

describe('a screen reader', () => {
  it('cannot reach the controls that a panel hides', async () => {
    await renderApp({ reports });

    await pressMarker(japanReport.id);

    expect(screen.queryByRole('button', { name: 'List' })).toBeNull();
  });

  it('cannot reach the globe beneath another screen', async () => {
    await renderApp({ reports });

    await pressButton('Settings');

    expect(screen.queryByTestId('globe')).toBeNull();
  });

  it('moves its focus to a panel that opens', async () => {
    await renderApp({ reports });
    const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();

    await pressMarker(japanReport.id);

    await waitFor(() => expect(sendEvent.mock.lastCall?.[1]).toBe('focus'));
  });
});

describe('Android’s back button', () => {
  let listeners;

  beforeEach(() => {
    listeners = new Set();
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });
  afterEach(() => jest.restoreAllMocks());

  function pressBack() {
    return act(() => [...listeners].reverse().some(listener => listener()));
  }

  async function openPanelInPlayback() {
    const app = await renderApp({ reports, tier: 'pro' });
    await pressButton('Playback');
    await act(() => app.services.notifier.tapNotification({ eventId: japanReport.id }));
    return app;
  }

  it('closes the panel and keeps the mode', async () => {
    const { stores } = await openPanelInPlayback();

    await pressBack();

    expect(screen.queryByTestId('event-sheet')).toBeNull();
    expect(stores.globe.getState().mode.kind).toBe('playback');
  });

  it('exits the mode on the second press', async () => {
    const { stores } = await openPanelInPlayback();
    await pressBack();

    await pressBack();

    expect(stores.globe.getState().mode.kind).toBe('live');
  });
});
