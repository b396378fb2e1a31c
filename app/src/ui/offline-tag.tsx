import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { View } from "react-native";
import { useKitText } from "./strings";
import { Tag } from "./tag";

/** Draws nothing while the server can be reached. */
export function OfflineTag() {
  const t = useKitText();
  const online = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  if (online) return null;
  return (
    <View role="status" aria-live="polite">
      <Tag tone="warn" icon="wifi-off" label={t("offline")} />
    </View>
  );
}
