import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import { usePhrase } from "../i18n/language";
import { Badge } from "../ui/badge";
import { Icon } from "../ui/icon";
import { Row, Rule, Stack } from "../ui/layout";
import { Logo } from "../ui/logo";
import { Press } from "../ui/press";
import { Text } from "../ui/text";
import { useTheme, useWide } from "../ui/theme";
import { sizes } from "../ui/tokens";
import { DemoNote } from "./demo-note";
import type { TabScreen } from "./screen";
import { useStrings } from "./strings";

const RAIL_WIDTH = 104;
/** Four labels must share a small phone's width. */
const MAX_LABEL_SCALE = 1.2;

const useNoBadge = () => 0;

function Tab({ tab, selected, onPress }: { tab: TabScreen; selected: boolean; onPress(): void }) {
  const { useBadge = useNoBadge } = tab;
  const count = useBadge() ?? 0;
  const label = usePhrase()(tab.title);
  const wide = useWide();
  const color = selected ? "accent" : "muted";
  const line = wide
    ? { left: 0, top: 8, bottom: 8, width: sizes.line }
    : { top: -1, left: 16, right: 16, height: sizes.line };
  const backgroundColor = useTheme().colors.accent;
  return (
    <Press
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={[
        { alignItems: "center", justifyContent: "center", gap: 2 },
        wide ? { minHeight: 72 } : { flex: 1, minHeight: 56, paddingTop: 4 },
      ]}
    >
      {selected && <View style={[{ position: "absolute", backgroundColor }, line]} />}
      <Icon name={tab.icon} size={24} color={color} />
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={selected && { fontWeight: "800" }}
      >
        {label}
      </Text>
      <View style={{ position: "absolute", top: wide ? 8 : 4, left: "50%", marginLeft: 6 }}>
        <Badge count={count} />
      </View>
    </Press>
  );
}

/** Along the bottom of a phone, and a rail at the left of a wide window. */
export function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: TabScreen[] }) {
  const t = useStrings();
  const { colors } = useTheme();
  const wide = useWide();
  const buttons = tabs.map((tab, index) => (
    <Tab key={tab.name} tab={tab} selected={index === state.index} onPress={() => navigation.navigate(tab.name)} />
  ));

  if (wide) {
    const edges = { paddingTop: insets.top + 12, paddingBottom: insets.bottom, paddingLeft: insets.left };
    return (
      <Stack
        justify="between"
        style={{ ...edges, width: RAIL_WIDTH + insets.left, borderRightWidth: 1, borderColor: colors.rule }}
      >
        <Stack gap={12} role="navigation" aria-label={t("tabs")}>
          <Row justify="center">
            <Logo markOnly />
          </Row>
          <View role="tablist">{buttons}</View>
        </Stack>
        <DemoNote />
      </Stack>
    );
  }
  return (
    <View style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}>
      <DemoNote />
      <Rule />
      <View role="navigation" aria-label={t("tabs")}>
        <Row gap={0} role="tablist">
          {buttons}
        </Row>
      </View>
    </View>
  );
}
