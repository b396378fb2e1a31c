import { Platform } from "react-native";

interface KeyEvent {
  key: string;
  preventDefault(): void;
}

/** Props that run a handler for each named key, such as `ArrowLeft` or `" "`. Phones use accessibility actions instead. */
export function onKeys(handlers: Record<string, (() => void) | undefined>): object {
  if (Platform.OS !== "web") return {};
  return {
    // Touchables overwrite `onKeyDown` with their own.
    onKeyDownCapture(event: KeyEvent) {
      const handler = handlers[event.key];
      if (!handler) return;
      event.preventDefault();
      handler();
    },
  };
}
