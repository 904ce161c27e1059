import type {
  AlertPermission,
  Notifier,
  ScheduledAlert,
} from '../../src/platform/notifierPort';

/** Keeps its alerts in a map. One whose time has come counts as fired. */
export class MapNotifier implements Notifier {
  /** What the user says, or has said, to the system's question. */
  answer: AlertPermission = 'granted';
  timesAsked = 0;
  refusesToSchedule = false;
  private readonly alerts = new Map<string, ScheduledAlert>();

  requestPermission = async () => {
    this.timesAsked += 1;
    return this.answer;
  };

  permission = async () => this.answer;

  caveat = async () => null;

  schedule = async (id: string, title: string, fireAt: number) => {
    if (this.refusesToSchedule || fireAt <= Date.now()) {
      throw new Error('The alert was refused.');
    }
    this.alerts.set(id, { id, title, fireAt });
  };

  cancel = async (id: string) => {
    this.alerts.delete(id);
  };

  scheduled = async () =>
    [...this.alerts.values()].filter(alert => alert.fireAt > Date.now());

  cancelAll = async () => this.alerts.clear();
}
