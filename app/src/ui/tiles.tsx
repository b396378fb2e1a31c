import { Icon, type IconName } from "./icon";
import { arrowsAmongRadios } from "./keys";
import { Row } from "./layout";
import { Press } from "./press";
import { Text } from "./text";
import { useTheme } from "./theme";
import { sizes } from "./tokens";

interface TilesProps<Value> {
  label: string;
  tiles: { value: Value; icon: IconName; figure: string; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Figures side by side, two to a row, of which one is chosen. */
export function Tiles<Value extends string>({ label, tiles, value, onChange }: TilesProps<Value>) {
  const { colors } = useTheme();
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={label} {...arrowsAmongRadios(2)}>
      {tiles.map((tile) => {
        const chosen = tile.value === value;
        const color = chosen ? "accent" : "ink";
        return (
          <Press
            key={tile.value}
            role="radio"
            aria-checked={chosen}
            filled
            onPress={() => onChange(tile.value)}
            style={{
              flexBasis: "45%",
              flexGrow: 1,
              gap: 4,
              padding: 10,
              borderRadius: sizes.corner,
              borderWidth: 2,
              borderColor: chosen ? colors.accent : colors.sunken,
              backgroundColor: chosen ? colors.accentSoft : colors.sunken,
            }}
          >
            <Row wrap>
              <Icon name={tile.icon} size={24} color={color} />
              <Text variant="title" color={color}>
                {tile.figure}
              </Text>
            </Row>
            <Text variant="small" color="muted">
              {tile.label}
            </Text>
          </Press>
        );
      })}
    </Row>
  );
}
