import { createTestMessage } from '@/services/alerts/notificationMessages';
import type { NotificationChannel, NotificationPermission } from '@/services/notifier';

import type { AlertsDependencies, AlertsSliceCreator } from '../alertsStore';

export interface DeliverySlice {
  permission: NotificationPermission;
  blockedChannels: readonly NotificationChannel[];
  /** Reads what the system settings allow, without a prompt. */
  refreshDeliveryStatus: () => Promise<void>;
  /** Prompts only if the user has never answered. */
  requestPermission: () => Promise<void>;
  sendTestNotification: () => Promise<'sent' | 'blocked' | 'failed'>;
}

export function createDeliverySlice({
  services: { notifier },
}: AlertsDependencies): AlertsSliceCreator<DeliverySlice> {
  return (set, get) => ({
    permission: 'undetermined',
    blockedChannels: [],

    refreshDeliveryStatus: async () => {
      const permission = await notifier.getPermissionStatus();
      set({ permission, blockedChannels: await notifier.getBlockedChannels() });
    },

    requestPermission: async () => {
      await get().refreshDeliveryStatus();
      if (get().permission === 'undetermined') {
        set({ permission: await notifier.requestPermission() });
      }
    },

    sendTestNotification: async () => {
      const message = createTestMessage();
      try {
        await get().requestPermission();
        if (get().permission !== 'granted' || get().blockedChannels.includes(message.channel)) {
          return 'blocked';
        }
        await notifier.scheduleSummary('test', message);
        return 'sent';
      } catch {
        return 'failed';
      }
    },
  });
}
