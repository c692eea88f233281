import { renderHook, waitFor } from '@testing-library/react-native';

import { useTimeSlicedResult } from '@/hooks/useTimeSlicedResult';

async function renderSlicedResult(initialProps) {
  const createSteps = jest.fn(function* () {
    yield;
    return ['result'];
  });
  const hook = await renderHook(options => useTimeSlicedResult(createSteps, options), {
    initialProps,
  });
  return { ...hook, createSteps };
}

describe('useTimeSlicedResult', () => {
  it('starts only when the pause ends', async () => {
    const { result, rerender, createSteps } = await renderSlicedResult({ isPaused: true });
    expect(createSteps).not.toHaveBeenCalled();

    await rerender({ isPaused: false });

    await waitFor(() => expect(result.current).toEqual(['result']));
  });

  it('does not repeat a finished run after a pause', async () => {
    const { result, rerender, createSteps } = await renderSlicedResult({ isPaused: false });
    await waitFor(() => expect(result.current).not.toBeNull());

    await rerender({ isPaused: true });
    await rerender({ isPaused: false });

    expect(createSteps).toHaveBeenCalledTimes(1);
  });
});
