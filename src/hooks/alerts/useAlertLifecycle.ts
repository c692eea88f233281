import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices, useStores } from '../useAppContext';
import { useForegroundEffect } from '../useForegroundEffect';

/** Follows the system settings and opens tapped notifications. Call once, above the navigator. */
export function useAlertLifecycle(): void {
  const navigation = useNavigation();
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
          navigation.navigate('Event', { eventId });
        }
      }),
    [navigation, notifier],
  );
}
