import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listeners that are registered with the Jest preset's `AppState` mock. */
export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => {
    for (const [eventType, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventType === 'change') {
        listener(state);
      }
    }
  });
}

export async function leaveAndReturnToApp() {
  await setAppState('background');
  await setAppState('active');
}
