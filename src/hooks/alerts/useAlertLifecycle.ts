import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsForeground } from '@/lifecycle/useIsForeground';

import { useAppStore, useServices, useStores } from '../useAppContext';
import { useForegroundEffect } from '../useForegroundEffect';
import { useOpenEvent } from '../useOpenEvent';

/** Follows the system settings and opens tapped notifications. Call once, above the navigator. */
export function useAlertLifecycle(): void {
  const navigation = useNavigation();
  const openEvent = useOpenEvent();
  const { inAppBrowser, notifier } = useServices();
  const { alerts } = useStores();
  const isForeground = useIsForeground();
  const language = useAppStore('locale', state => state.formatters.locale.language);

  useForegroundEffect(() => alerts.getState().startTimeSlicing());

  // Depends on `language`, because the refresh also names the notification channels.
  useEffect(() => {
    if (isForeground) {
      alerts.getState().refreshDeliveryStatus();
      alerts.getState().updateBackgroundSchedule();
    }
  }, [alerts, isForeground, language]);

  useEffect(
    () =>
      notifier.subscribeToTaps(async eventId => {
        // On iOS, navigating would dismiss the browser without telling it, and no link would open again.
        await inAppBrowser.closeBrowser();
        if (eventId === null) {
          navigation.navigate('Alerts', undefined, { pop: true });
        } else {
          openEvent(eventId);
        }
      }),
    [inAppBrowser, navigation, notifier, openEvent],
  );
}
