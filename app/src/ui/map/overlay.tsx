import { type ReactNode, useMemo, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Plate, Row } from "../layout";
import { OfflineTag } from "../offline-tag";
import { Rise } from "../rise";
import { sizes } from "../tokens";

interface MapOverlayProps {
  top: ReactNode;
  /** A button under `top`, at the right. */
  tool: ReactNode;
  /** Floats at the bottom, and rises again whenever its key changes. */
  panel: ReactNode;
  panelKey?: string;
  /** The map, given how much of it is covered. */
  children(inset: { top: number; bottom: number }): ReactNode;
}

const THROUGH = { pointerEvents: "box-none" } as const;
const EDGE = { position: "absolute", left: 0, right: 0, zIndex: 1, ...THROUGH } as const;
const MARGIN = 12;

/** Lays controls over a map that fills its parent. They come first, so that a keyboard reaches them first. */
export function MapOverlay({ top, tool, panel, panelKey, children }: MapOverlayProps) {
  const statusBar = useSafeAreaInsets().top;
  const [topHeight, setTopHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const covered = { top: statusBar + topHeight, bottom: panel ? panelHeight + MARGIN : 0 };
  const inset = useMemo(() => ({ top: covered.top, bottom: covered.bottom }), [covered.top, covered.bottom]);
  return (
    <View style={{ flex: 1 }}>
      <View style={[EDGE, { top: statusBar }]}>
        <View style={THROUGH} onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}>
          {top}
        </View>
        <Row padX={MARGIN} padY={top ? 0 : MARGIN} justify="end" style={THROUGH}>
          <OfflineTag />
          {tool}
        </Row>
      </View>
      {children(inset)}
      {panel ? (
        <View style={[EDGE, { bottom: MARGIN, maxHeight: "70%", paddingHorizontal: MARGIN, alignItems: "center" }]}>
          <Rise
            key={panelKey}
            style={{ width: "100%", maxWidth: sizes.panel, flexShrink: 1 }}
            onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
          >
            <Plate floating pad={0} style={{ flexShrink: 1 }}>
              <ScrollView contentContainerStyle={{ padding: MARGIN }}>{panel}</ScrollView>
            </Plate>
          </Rise>
        </View>
      ) : null}
    </View>
  );
}
