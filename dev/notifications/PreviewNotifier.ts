import { createStore } from 'zustand/vanilla';

import { FakeNotifier, type RecordedNotification } from '../fakes/FakeNotifier';

/** Keeps each notification in `tray`, newest first, until it is tapped or dismissed. */
export class PreviewNotifier extends FakeNotifier {
  readonly tray = createStore<RecordedNotification[]>(() => []);

  dismissNotification({ id }: RecordedNotification): void {
    this.tray.setState(displayed => displayed.filter(other => other.id !== id), true);
  }

  override tapNotification(notification: RecordedNotification): void {
    this.dismissNotification(notification);
    super.tapNotification(notification);
  }

  protected override displayNotification(notification: RecordedNotification): void {
    super.displayNotification(notification);
    this.dismissNotification(notification);
    this.tray.setState(displayed => [notification, ...displayed], true);
  }
}
