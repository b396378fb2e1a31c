import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { JobMap } from "./job-map";

// The package's own mock drops the props that the native side would draw from.
jest.mock("@rnmapbox/maps", () => {
  const { createElement, useImperativeHandle } = require("react");
  const native =
    (name) =>
    ({ ref, ...props }) => {
      useImperativeHandle(ref, () => ({ refresh() {}, setCamera() {}, fitBounds() {} }));
      return createElement(name, { testID: props.id ?? name, ...props });
    };
  const names = "MapView Camera Images Image ShapeSource SymbolLayer FillLayer LineLayer PointAnnotation".split(" ");
  return {
    ...Object.fromEntries(names.map((name) => [name, native(name)])),
    setAccessToken() {},
    setTelemetryEnabled() {},
  };
});

const home = { lat: 45.5, lng: -122.6 };
const pins = [{ id: "cook", lat: 45.51, lng: -122.61, label: "$21/hr", description: "Cook" }];
const clusters = [{ id: "downtown", lat: 45.52, lng: -122.67, count: 1290, description: "1,290 jobs" }];
const propsOf = (id) => screen.getByTestId(id).props;

async function showMap(props) {
  render(<JobMap label="Jobs" styleUrl="https://jobs.example/map/light.json" fit={[-123, 45, -122, 46]} {...props} />);
  await act(async () =>
    fireEvent(screen.getByTestId("map"), "layout", { nativeEvent: { layout: { width: 360, height: 600 } } }),
  );
  act(() => propsOf("MapView").onDidFinishLoadingStyle());
}

test("draws the home, pins and clusters, and hands on a tap", async () => {
  const [onPressPin, onPressCluster] = [jest.fn(), jest.fn()];
  await showMap({ home, pins, clusters, onPressPin, onPressCluster });
  const { shape, onPress } = propsOf("job-map-markers");
  expect(shape.features.map(({ geometry }) => geometry.coordinates)).toEqual([
    [-122.67, 45.52],
    [-122.61, 45.51],
    [-122.6, 45.5],
  ]);
  expect(screen.getByText("$21/hr", { includeHiddenElements: true })).toBeTruthy();
  expect(screen.getByText("1.2k", { includeHiddenElements: true })).toBeTruthy();

  onPress({ features: shape.features, coordinates: { latitude: 45.51, longitude: -122.612 } });
  onPress({ features: shape.features, coordinates: { latitude: 45.52, longitude: -122.668 } });
  expect(onPressPin.mock.calls).toEqual([["cook"]]);
  expect(onPressCluster.mock.calls).toEqual([["downtown"]]);
});

test("draws the route, the reachable area and the radius", async () => {
  const route = [
    [-122.6, 45.5],
    [-122.61, 45.51],
  ];
  const ring = [
    [-122.7, 45.4],
    [-122.5, 45.4],
    [-122.5, 45.6],
    [-122.7, 45.4],
  ];
  const drawn = () => JSON.stringify(screen.UNSAFE_getAllByType("ShapeSource").map(({ props }) => props.shape));
  await showMap({ home, route, reach: [[ring]] });
  expect(drawn()).toContain(JSON.stringify(route));
  expect(drawn()).toContain(JSON.stringify(ring));

  await showMap({ home });
  expect(drawn()).not.toMatch(/\[-122\.\d+,45\.644\d*\]/);
  await showMap({ home, radiusMiles: 10 });
  expect(drawn()).toMatch(/\[-122\.\d+,45\.644\d*\]/);
});

test("a drag or a tap on the map moves the movable pin", async () => {
  const onMove = jest.fn();
  await showMap({ movablePin: { point: home, description: "Home", onMove } });
  propsOf("movable-pin").onDragEnd({ geometry: { coordinates: [-122.1, 45.1] } });
  propsOf("MapView").onPress({ geometry: { coordinates: [-122.2, 45.2] } });
  expect(onMove.mock.calls).toEqual([[{ lat: 45.1, lng: -122.1 }], [{ lat: 45.2, lng: -122.2 }]]);
});
