import { useEffect } from "react";
import { Alert, Platform } from "react-native";
import { Button } from "./button";
import { Sheet } from "./sheet";
import { createSlot } from "./slot";
import { useKitText } from "./strings";
import { Text } from "./text";

interface Question {
  title: string;
  text?: string;
  /** The action in its own words, such as "Close posting". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const asked = createSlot<Question & { resolve(agreed: boolean): void }>();

function answer(agreed: boolean) {
  asked.get()?.resolve(agreed);
  asked.set(undefined);
}

/** Resolves to whether the person agreed. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => asked.set({ ...question, resolve }));
}

/** Phones use the system's alert, which can also stand above an open sheet. */
export function ConfirmHost() {
  const question = asked.useContent();
  const cancel = useKitText()("cancel");

  useEffect(() => {
    if (!question || Platform.OS === "web") return;
    const { title, text, confirmLabel, cancelLabel = cancel, danger } = question;
    Alert.alert(
      title,
      text,
      [
        { text: cancelLabel, style: "cancel", onPress: () => answer(false) },
        { text: confirmLabel, style: danger ? "destructive" : "default", onPress: () => answer(true) },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  }, [question, cancel]);

  if (!question || Platform.OS !== "web") return null;
  const { title, text, confirmLabel, cancelLabel = cancel, danger } = question;
  return (
    <Sheet
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button label={confirmLabel} variant={danger ? "danger" : "primary"} onPress={() => answer(true)} />
          <Button label={cancelLabel} variant="quiet" onPress={() => answer(false)} />
        </>
      }
    >
      {text ? <Text>{text}</Text> : null}
    </Sheet>
  );
}
