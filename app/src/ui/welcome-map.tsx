import { payLabel } from "@local-job-map/core/rules/pay";
import { type StyleProp, View, type ViewStyle } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { useFormat } from "../i18n/format";
import { useLanguage } from "../i18n/language";
import { Icon } from "./icon";
import { Plate, Row } from "./layout";
import { Text } from "./text";
import { useTheme } from "./theme";
import { sizes } from "./tokens";

/** The drawing's side, around its origin. A phone shows only the middle 360 by 200. */
const SIDE = 800;
const HOME = { x: -24, y: 40, r: 20 };
const PLATE = { width: 96, height: 52, lift: 14 };

const TRIPS = [
  { icon: "footprints", pay: 18, minutes: 6, x: -120, y: -6, route: "h-34q-6 0-10-4l-38-38q-4-4-10-4h-4" },
  { icon: "bike", pay: 21, minutes: 9, x: 22, y: -22, route: "v-20q0-6 4-10l28-28q4-4 10-4h4", chosen: true },
  { icon: "bus", pay: 24, minutes: 18, x: 118, y: 72, route: "h38q6 0 10 4l24 24q4 4 10 4h56" },
] as const;

const STREETS =
  "M-400-64h216l40-40h300l70 70h174M-400 76h244l60 60h496M-64-400v330l-96 96v374M92-400v388l76 76v336M-400-220h420l60-60h320M-300 400l170-170h530M260-400v800M-270-400v620";
const RIVER = "M-400 300l230-130q20-12 60-12h90q40 0 70 30l212 212";
const OTHER_STOPS = [
  [-64, -104],
  [92, -104],
  [-160, 76],
  [168, 136],
  [-64, -220],
  [168, 230],
  [-270, -220],
  [92, -190],
];

const around = (x: number, y: number) => ({ position: "absolute", left: SIDE / 2 + x, top: SIDE / 2 + y }) as const;

function TripPlate({ trip }: { trip: (typeof TRIPS)[number] }) {
  const language = useLanguage();
  const format = useFormat();
  const [fill, color] = "chosen" in trip ? (["accent", "onAccent"] as const) : (["ink", "ground"] as const);
  const backgroundColor = useTheme().colors[fill];
  const { width, height, lift } = PLATE;
  return (
    <>
      <View
        style={[
          around(trip.x - 5, trip.y - lift - 8),
          { width: 10, height: 10, backgroundColor, transform: [{ rotate: "45deg" }] },
        ]}
      />
      <Plate
        fill={fill}
        gap={0}
        pad={0}
        align="center"
        justify="center"
        style={[around(trip.x - width / 2, trip.y - height - lift - 2), { width, height }]}
      >
        <Text variant="heading" color={color} allowFontScaling={false}>
          {payLabel({ payType: "hourly", payMin: trip.pay }, language)}
        </Text>
        <Row gap={4}>
          <Icon name={trip.icon} size={16} color={color} />
          <Text variant="label" color={color} allowFontScaling={false}>
            {format.minutes(trip.minutes)}
          </Text>
        </Row>
      </Plate>
    </>
  );
}

/** The product in one picture: home, and three jobs with their pay and minutes. */
export function WelcomeMap({ scale, style }: { scale: number; style: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[{ overflow: "hidden", backgroundColor: colors.sunken }, style]}>
      <View
        style={{
          position: "absolute",
          left: "50%",
          top: "50%",
          width: SIDE,
          height: SIDE,
          margin: -SIDE / 2,
          transform: [{ scale }],
        }}
      >
        <Svg width={SIDE} height={SIDE} viewBox={`${-SIDE / 2} ${-SIDE / 2} ${SIDE} ${SIDE}`}>
          <G fill="none" strokeWidth={sizes.line} strokeLinecap="round" strokeLinejoin="round">
            <Circle
              cx={HOME.x}
              cy={HOME.y}
              r={180}
              fill={colors.accent}
              fillOpacity={0.07}
              stroke={colors.accent}
              strokeWidth={1.5}
              strokeDasharray="1 6"
            />
            <Path d={RIVER} stroke={colors.accent} strokeOpacity={0.14} strokeWidth={18} />
            <G stroke={colors.rule}>
              <Path d={STREETS} />
              {OTHER_STOPS.map(([x, y]) => (
                <Circle key={`${x},${y}`} cx={x} cy={y} r={6} fill={colors.ground} />
              ))}
            </G>
            {TRIPS.map(({ icon, route, x, y }) => (
              <G key={icon}>
                <Path d={`M${HOME.x} ${HOME.y}${route}`} stroke={colors.accent} />
                <Circle cx={x} cy={y} r={7} fill={colors.ground} stroke={colors.ink} />
              </G>
            ))}
            <Circle cx={HOME.x} cy={HOME.y} r={HOME.r} fill={colors.accent} stroke={colors.ground} />
          </G>
        </Svg>
        <View style={around(HOME.x - 10, HOME.y - 10)}>
          <Icon name="house" color="onAccent" />
        </View>
        {TRIPS.map((trip) => (
          <TripPlate key={trip.icon} trip={trip} />
        ))}
      </View>
    </View>
  );
}
