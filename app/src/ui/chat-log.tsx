import { type ReactNode, useRef } from "react";
import { ScrollView } from "react-native";
import { column, Stack } from "./layout";

interface ChatLogProps {
  label: string;
  /** Changes with each new entry at the end. */
  newest: string;
  children: ReactNode;
}

/** Keeps a conversation's end in view, and holds its place when earlier entries are added above. */
export function ChatLog({ label, newest, children }: ChatLogProps) {
  const scroller = useRef<ScrollView>(null);
  const known = useRef({ newest: "", height: 0, offset: 0 });

  function onResize(_width: number, height: number) {
    const before = known.current;
    if (newest !== before.newest) scroller.current?.scrollToEnd({ animated: false });
    else scroller.current?.scrollTo({ y: before.offset + height - before.height, animated: false });
    known.current = { ...before, newest, height };
  }
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        known.current.offset = nativeEvent.contentOffset.y;
      }}
      onContentSizeChange={onResize}
      // The keyboard has opened, or the field below has grown.
      onLayout={() => scroller.current?.scrollToEnd({ animated: false })}
    >
      <Stack role="log" aria-label={label} aria-live="polite" gap={12} pad={16} style={column("form")}>
        {children}
      </Stack>
    </ScrollView>
  );
}
