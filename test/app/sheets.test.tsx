import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { createTestServices } from '../support/createTestServices';
import { createReport } from '../support/factories';
import { mountApp, pressButton } from '../support/renderApp';

jest.useFakeTimers();

const SPRING_DURATION_MS = 1000;

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(SPRING_DURATION_MS));
}

async function openSheet(buttonName: string | RegExp) {
  await mountApp(createTestServices({ reports: [createReport()] }));
  await pressButton(buttonName);
  await finishAnimations();
}

async function dragContent(translationY: number) {
  await act(() => {
    const drag = createGestureController('sheet-body');
    drag.begin();
    drag.activate({ translationY: 0 });
    drag.update({ translationY });
    drag.end({ translationY, velocityY: 0 });
  });
  await finishAnimations();
}

describe('a downward drag on the content', () => {
  it('dismisses the sheet', async () => {
    await openSheet('Legend');

    await dragContent(200);

    expect(screen.queryByRole('heading', { name: 'Legend' })).toBeNull();
  });

  it('keeps the sheet open when it is short', async () => {
    await openSheet('Legend');

    await dragContent(40);

    expect(screen.getByRole('heading', { name: 'Legend' })).toBeVisible();
  });

  it('keeps the sheet open when the content is scrolled', async () => {
    await openSheet('Legend');
    await fireEvent.scroll(screen.getByTestId('sheet-content'), {
      nativeEvent: { contentOffset: { y: 50 } },
    });

    await dragContent(200);

    expect(screen.getByRole('heading', { name: 'Legend' })).toBeVisible();
  });

  it('returns a fully open Event sheet to half height', async () => {
    await openSheet(/Strongest/);
    await pressButton('Show more');
    await finishAnimations();

    await dragContent(250);

    expect(screen.getByRole('button', { name: 'Show more' })).toBeVisible();
  });
});
