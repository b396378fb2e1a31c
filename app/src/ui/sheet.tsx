import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./icon-button";
import { Row, Stack } from "./layout";
import { RowsBringGutters } from "./list-row";
import { Rise } from "./rise";
import { useKitText } from "./strings";
import { Heading } from "./text";
import { useTheme, useWide } from "./theme";
import { type Space, scrim, sizes } from "./tokens";

interface SheetProps {
  visible?: boolean;
  title: string;
  /** Called for the close button, a tap outside, Escape and Android's Back. */
  onClose(): void;
  children?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  gap?: Space;
  /** For content with nothing to focus, so that a keyboard can still scroll it. */
  textOnly?: boolean;
}

/** Rises from the bottom of a phone, and is a dialog in a wide window. It holds the focus, and gives it back. */
export function Sheet({ visible = true, title, onClose, children, footer, gap, textOnly }: SheetProps) {
  const t = useKitText();
  const { colors } = useTheme();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  // Not a Pressable, which would take the dialog's first focus.
  const closeOnTap = Platform.OS === "web" ? { onClick: onClose } : { onTouchEnd: onClose };
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View {...closeOnTap} style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.place, { paddingTop: insets.top + 32, justifyContent: wide ? "center" : "flex-end" }]}
      >
        <Rise
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            wide && styles.dialog,
            { backgroundColor: colors.raised, paddingBottom: insets.bottom },
          ]}
        >
          <Row padY={8} style={{ paddingLeft: sizes.gutter, paddingRight: 8 }}>
            <Heading grow>{title}</Heading>
            <IconButton icon="x" label={t("close")} onPress={onClose} />
          </Row>
          <RowsBringGutters value={false}>
            <ScrollView tabIndex={textOnly ? 0 : undefined} keyboardShouldPersistTaps="handled" style={{ flexGrow: 0 }}>
              <Stack gap={gap} padX={sizes.gutter} style={{ paddingBottom: footer ? 4 : 16 }}>
                {children}
              </Stack>
            </ScrollView>
          </RowsBringGutters>
          {footer ? (
            <Stack gap={8} pad={16}>
              {footer}
            </Stack>
          ) : null}
        </Rise>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1, alignItems: "center", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.form,
    borderTopLeftRadius: sizes.sheetCorner,
    borderTopRightRadius: sizes.sheetCorner,
  },
  dialog: { maxWidth: 480, marginBottom: 32, borderRadius: sizes.sheetCorner },
});
