import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, use, useRef, useState } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { type ColumnWidth, column, Rule, Stack } from "./layout";
import { useTheme, useWide } from "./theme";
import { type Space, sizes } from "./tokens";

interface ScreenProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  width?: ColumnWidth;
  gap?: Space;
  /** False for a list or a map, which fills the screen and brings its own gutters. */
  scroll?: boolean;
  /** For a page with nothing to focus, so that a keyboard can still scroll it. */
  textOnly?: boolean;
  /** For a screen with no header, which has to keep clear of the status bar itself. */
  headerless?: boolean;
}

export function Screen({
  children,
  footer,
  width = "form",
  gap = 16,
  scroll = true,
  textOnly,
  headerless,
}: ScreenProps) {
  const { colors } = useTheme();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined && !wide;
  const clearOfSystemBars = {
    flex: 1,
    backgroundColor: colors.ground,
    paddingTop: headerless ? insets.top : 0,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View
      role="main"
      ref={frame}
      onLayout={() => frame.current?.measureInWindow((_, y) => setTop(y))}
      style={clearOfSystemBars}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={textOnly ? 0 : undefined}
            contentContainerStyle={{ flexGrow: 1 }}
          >
            <Stack gap={gap} padX={sizes.gutter} padY={wide ? 32 : 20} style={[column(width), { flexGrow: 1 }]}>
              {children}
            </Stack>
          </ScrollView>
        ) : (
          <View style={{ flex: 1 }}>{children}</View>
        )}
        {footer ? (
          <>
            <Rule />
            <Stack gap={8} padX={sizes.gutter} padY={12} style={column(width)}>
              {footer}
            </Stack>
          </>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
