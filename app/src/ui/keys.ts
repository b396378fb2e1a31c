import { Platform } from "react-native";

interface KeyEvent {
  key: string;
  currentTarget: HTMLElement;
  preventDefault(): void;
}

/** Props that run a handler for each named key, such as `ArrowLeft` or `" "`. Phones use accessibility actions instead. */
export function onKeys(handlers: Record<string, ((element: HTMLElement) => void) | undefined>): object {
  if (Platform.OS !== "web") return {};
  return {
    // Touchables overwrite `onKeyDown` with their own.
    onKeyDownCapture(event: KeyEvent) {
      const handler = handlers[event.key];
      if (!handler) return;
      event.preventDefault();
      handler(event.currentTarget);
    },
  };
}

/** Props for a radio group, whose arrow keys move the focus. Space chooses, as choosing may close a sheet. */
export function arrowsAmongRadios(columns = 1): object {
  const step = (by: number) => (group: HTMLElement) => {
    const radios = [...group.querySelectorAll<HTMLElement>('[role="radio"]:not([aria-disabled="true"])')];
    const from = radios.indexOf(document.activeElement as HTMLElement);
    radios.at((from + by) % radios.length)?.focus();
  };
  return onKeys({ ArrowLeft: step(-1), ArrowRight: step(1), ArrowUp: step(-columns), ArrowDown: step(columns) });
}

/** Props for around a field of several lines. On a keyboard, Enter sends and Shift+Enter starts a line. */
export function sendOnEnter(send: () => void): object {
  if (Platform.OS !== "web" || !matchMedia("(pointer: fine)").matches) return {};
  return {
    onKeyDownCapture(event: KeyEvent & { shiftKey: boolean; nativeEvent: { isComposing: boolean } }) {
      if (event.key !== "Enter" || event.shiftKey || event.nativeEvent.isComposing) return;
      event.preventDefault();
      send();
    },
  };
}
