import { NativeModules } from 'react-native';

const [NOT_ASKED, DENIED, AUTHORIZED] = [-1, 0, 1];

const triggers = new Map<string, { notification: any; trigger: any }>();
let status = NOT_ASKED;
let willAllow = true;

/** Stands in for the native half of react-native-notify-kit, as on iOS. */
const nativeNotifications = {
  addListener: () => {},
  removeListeners: () => {},
  getNotificationSettings: async () => ({ authorizationStatus: status }),
  async requestPermission() {
    if (status === NOT_ASKED) {
      status = willAllow ? AUTHORIZED : DENIED;
    }
    return { authorizationStatus: status };
  },
  async createTriggerNotification(notification: any, trigger: any) {
    triggers.set(notification.id, { notification, trigger });
  },
  // Like a phone that delivers late, it keeps an alert whose time has come.
  getTriggerNotifications: async () => [...triggers.values()],
  cancelTriggerNotification: async (id: string) => triggers.delete(id),
  cancelAllNotifications: async () => triggers.clear(),
};

NativeModules.NotifeeApiModule = nativeNotifications;

/** What a test can see of the phone's notifications and do to them. */
export const notifications = {
  scheduled: () => [...triggers.values()],
  wasAsked: () => status !== NOT_ASKED,
  refuseWhenAsked() {
    willAllow = false;
  },
  reset() {
    triggers.clear();
    status = NOT_ASKED;
    willAllow = true;
  },
};
