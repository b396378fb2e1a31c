import type { PushPlatform } from "@local-job-map/core/contract/account";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

export type PushPermission = "granted" | "unasked" | "denied" | "unsupported";

export interface Device {
  platform: PushPlatform;
  token: string;
}

const deviceOf = ({ data }: Notifications.DevicePushToken): Device => ({
  platform: Platform.OS === "ios" ? "ios" : "android",
  token: data,
});

/** Android gives a push's fields as the content's data. iOS gives them only as the trigger's payload. */
function pathOf({ notification: { request } }: Notifications.NotificationResponse): unknown {
  const { trigger, content } = request;
  return content.data?.path ?? (trigger && "payload" in trigger ? trigger.payload?.path : undefined);
}

export const push = {
  async permission(): Promise<PushPermission> {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "unasked" : "denied";
  },

  /** Android asks only once a channel exists, and lists it in its settings under `channelName`. */
  async ask(channelName: string): Promise<void> {
    if (Platform.OS === "android") {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync("default", { name: channelName, importance });
    }
    await Notifications.requestPermissionsAsync();
  },

  device: async (): Promise<Device> => deviceOf(await Notifications.getDevicePushTokenAsync()),

  /** Tells of a new token, and of a push that arrives while the app is open. */
  watch(onDevice: (device: Device) => void, onArrival: () => void): () => void {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    const subscriptions = [
      Notifications.addPushTokenListener((token) => onDevice(deviceOf(token))),
      Notifications.addNotificationReceivedListener(onArrival),
    ];
    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  },

  /** Tells of the tap that started the app, and of each later one. */
  watchTaps(onPath: (path: string) => void): () => void {
    function open(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const path = pathOf(response);
      if (typeof path === "string") onPath(path);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  dismissAll: (): Promise<void> => Notifications.dismissAllNotificationsAsync(),
};
