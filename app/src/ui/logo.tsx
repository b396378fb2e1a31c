import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { Row } from "./layout";
import { MARK } from "./mark";
import { Text } from "./text";
import { useTheme } from "./theme";

/** The mark with the product's name, which is the same in every language. */
export function Logo({ size = 36, markOnly }: { size?: number; markOnly?: boolean }) {
  const { accent, onAccent } = useTheme().colors;
  return (
    <Row>
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 64 64" fill="none">
          <Rect width={64} height={64} rx={8} fill={accent} />
          <Path {...MARK.line} stroke={onAccent} />
          <Path {...MARK.shapes} fill={onAccent} />
        </Svg>
      </View>
      {!markOnly && <Text variant="heading">Local Job Map</Text>}
    </Row>
  );
}
