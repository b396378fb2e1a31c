import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./icon-button";
import { Row, Rule } from "./layout";
import { useKitText } from "./strings";
import { Heading } from "./text";
import { useTheme } from "./theme";
import { sizes } from "./tokens";

interface HeaderBarProps {
  title: string;
  onBack?(): void;
  /** Buttons and tags at the right. */
  actions?: ReactNode;
}

export function HeaderBar({ title, onBack, actions }: HeaderBarProps) {
  const t = useKitText();
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="banner"
      style={{ backgroundColor: colors.ground, paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <Row gap={4} padY={4} style={{ minHeight: 56, paddingLeft: onBack ? 4 : sizes.gutter, paddingRight: 8 }}>
        {onBack && <IconButton icon="arrow-left" label={t("back")} onPress={onBack} />}
        <Heading level={1} variant={onBack ? "heading" : "title"} numberOfLines={2} grow>
          {title}
        </Heading>
        {actions}
      </Row>
      <Rule />
    </View>
  );
}
