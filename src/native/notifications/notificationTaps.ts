import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { nanoid } from 'nanoid/non-secure';
import * as v from 'valibot';

import type { NotificationTapListener, Notifier } from '@/services/notifier';

import type { StoredHint } from './storedHint';

const TapDataSchema = v.object({
  // Unique per display, unlike the notification id, which a later alert for the event reuses.
  deliveryId: v.string(),
  eventId: v.optional(v.string()),
});

type TapData = v.InferOutput<typeof TapDataSchema>;

export function createTapData(eventId: string | null): TapData {
  // Notifee rejects an undefined value in `data`.
  return { deliveryId: nanoid(), ...(eventId && { eventId }) };
}

/**
 * Notifee can report one tap as a foreground event, a background event and the initial
 * notification. The returned function delivers each tap once, also one that preceded the call.
 *
 * `launchHint` holds the `deliveryId` that last launched the app, since Android replays the
 * initial notification when it restores the Activity in a new process.
 */
export function registerTapHandlers(launchHint: StoredHint): Notifier['subscribeToTaps'] {
  const handledDeliveryIds = new Set([launchHint.getValue()]);
  let tapListener: NotificationTapListener | null = null;
  let pendingTap: TapData | null = null;

  function deliverPendingTap(): void {
    if (tapListener && pendingTap) {
      tapListener(pendingTap.eventId ?? null);
      pendingTap = null;
    }
  }

  function handleTap(data: Notification['data']): void {
    if (v.is(TapDataSchema, data) && !handledDeliveryIds.has(data.deliveryId)) {
      handledDeliveryIds.add(data.deliveryId);
      pendingTap = data;
      deliverPendingTap();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handleTap(detail.notification?.data);
    }
  }

  async function handleInitialNotification(): Promise<void> {
    const data = (await notifee.getInitialNotification())?.notification.data;
    if (v.is(TapDataSchema, data)) {
      handleTap(data);
      launchHint.setValue(data.deliveryId);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return listener => {
    tapListener = listener;
    deliverPendingTap();
    // Android reads it from the Activity, which exists only once the UI has mounted.
    handleInitialNotification();
    return () => {
      tapListener = null;
    };
  };
}
