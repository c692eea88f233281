import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeNotifier } from '../fakes/FakeNotifier';
import './notificationBanners.css';

/** Stands in for the OS's notification banners. Its parent must be positioned. */
export function NotificationBanners({ notifier }: { notifier: FakeNotifier }): ReactElement {
  const notifications = useStore(notifier.tray);

  return (
    <div className="notification-list" role="log" aria-label="System notifications">
      {notifications.map(notification => (
        <div key={notification.id} className="notification-banner">
          <button
            className="notification-content"
            data-testid="notification"
            onClick={() => notifier.tapNotification(notification)}
          >
            <small>{['Quakeglass', notification.ruleName].filter(Boolean).join(' · ')}</small>
            <strong>{notification.title}</strong>
            <span>{notification.body}</span>
          </button>
          <button
            className="notification-dismiss"
            aria-label="Dismiss notification"
            onClick={() => notifier.cancelNotification(notification.id)}
          >
            ×
          </button>
        </div>
      ))}
    </div>
  );
}
