import type { AlertPermission, Notifier, ScheduledAlert } from './notifierPort';

// A long timeout overflows, and any timeout pauses while the computer sleeps.
const LONGEST_WAIT_MS = 30_000;

const waiting = new Map<string, { alert: ScheduledAlert; timer: number }>();

async function cancel(id: string): Promise<void> {
  clearTimeout(waiting.get(id)?.timer);
  waiting.delete(id);
}

function fireWhenDue(alert: ScheduledAlert): void {
  const wait = alert.fireAt - Date.now();
  if (wait > 0) {
    const timer = window.setTimeout(
      () => fireWhenDue(alert),
      Math.min(wait, LONGEST_WAIT_MS),
    );
    waiting.set(alert.id, { alert, timer });
    return;
  }
  waiting.delete(alert.id);
  // Phone browsers show notifications only through a service worker.
  navigator.serviceWorker.ready.then(worker =>
    worker.showNotification(alert.title, { tag: alert.id }),
  );
}

// Safari on an iPhone has no Notification at all.
const api = (): typeof Notification | undefined => window.Notification;

const permissionOf = (answer?: NotificationPermission): AlertPermission =>
  answer === 'granted' ? 'granted' : 'denied';

export const notifier: Notifier = {
  requestPermission: async () => permissionOf(await api()?.requestPermission()),
  permission: async () => permissionOf(api()?.permission),
  caveat: async () => ({
    message: 'In a browser, alerts fire only while this tab is open.',
  }),
  schedule: async (id, title, fireAt) => {
    await cancel(id);
    fireWhenDue({ id, title, fireAt });
  },
  cancel,
  scheduled: async () => [...waiting.values()].map(({ alert }) => alert),
  cancelAll: async () => {
    await Promise.all([...waiting.keys()].map(cancel));
  },
};
