import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices, useStores } from '../useAppContext';
import { useForegroundEffect } from '../useForegroundEffect';
import { useOpenEvent } from '../useOpenEvent';

/** Follows the system settings and opens tapped notifications. Call once, above the navigator. */
export function useAlertLifecycle(): void {
  const navigation = useNavigation();
  const openEvent = useOpenEvent();
  const { notifier } = useServices();
  const { alerts } = useStores();

  useForegroundEffect(() => {
    alerts.getState().refreshDeliveryStatus();
    alerts.getState().updateBackgroundSchedule();
  });

  useEffect(
    () =>
      notifier.subscribeToTaps(eventId => {
        if (eventId === null) {
          navigation.navigate('Alerts');
        } else {
          openEvent(eventId);
        }
      }),
    [navigation, notifier, openEvent],
  );
}
