import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { Icon, type IconName } from "./icon";
import { useTheme } from "./theme";
import { sizes } from "./tokens";

const WIDTH = 240;
const HEIGHT = 120;
const TERMINUS = { cx: 164, cy: 44, r: 32 };

/** A piece of a transit map that ends at a stop with an icon. A broken line is one that can't be travelled now. */
export function Illustration({ icon, broken }: { icon: IconName; broken?: boolean }) {
  const { colors } = useTheme();
  const end = broken ? colors.outline : colors.accent;
  return (
    <View aria-hidden style={{ width: WIDTH, height: HEIGHT }}>
      <Svg width={WIDTH} height={HEIGHT}>
        <G fill="none" strokeWidth={sizes.line} strokeLinecap="round" strokeLinejoin="round">
          <G stroke={colors.rule}>
            <Path d="M20 24h16q8 0 13 5l6 6q5 5 5 13v70" />
            <Path d="M196 44h8q8 0 13 5l6 6q5 5 5 13v28" />
            <Circle cx={20} cy={24} r={6} fill={colors.ground} />
            <Circle cx={228} cy={96} r={6} fill={colors.ground} />
          </G>
          <Path d="M12 96h48" stroke={colors.accent} />
          <Path d="M60 96h12q8 0 13-5l42-42q5-5 13-5" stroke={end} strokeDasharray={broken ? "0.1 9" : undefined} />
          <Circle cx={12} cy={96} r={8} fill={colors.accent} />
          <Circle cx={60} cy={96} r={8} fill={colors.ground} stroke={colors.ink} />
          <Circle {...TERMINUS} fill={colors.ground} stroke={broken ? end : colors.ink} />
        </G>
      </Svg>
      <View style={{ position: "absolute", left: TERMINUS.cx - 16, top: TERMINUS.cy - 16 }}>
        <Icon name={icon} size={32} color={broken ? "muted" : "accent"} />
      </View>
    </View>
  );
}
