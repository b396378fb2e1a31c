const rule = (name, from, to) => ({ name, severity: "error", from, to });

const UI_LIBRARIES =
  "node_modules/(@rnmapbox|maplibre-gl|react-native-ui-lib|lucide|@shopify/flash-list|react-native-svg)";
const TEST = "\\.test\\.tsx?$|/testing/";

module.exports = {
  forbidden: [
    rule("no-cycles", {}, { circular: true, viaOnly: { dependencyTypesNot: ["type-only", "dynamic-import"] } }),
    rule("core-stands-alone", { path: "^core/" }, { path: "^(app|server)/" }),
    rule("app-never-imports-server", { path: "^app/" }, { path: "^server/" }),
    rule("server-never-imports-app", { path: "^server/" }, { path: "^app/" }),
    rule(
      "foundations-import-no-feature",
      { path: "^(app/src/(ui|platform)|server/src/db)/", pathNot: TEST },
      { path: "/features/" },
    ),
    rule(
      "no-other-features-handlers",
      { path: "^server/src/features/([^/]+)/", pathNot: TEST },
      { path: "^server/src/features/[^/]+/index\\.ts$", pathNot: "^server/src/features/$1/" },
    ),
    rule(
      "no-other-features-screens",
      { path: "^app/src/features/([^/]+)/", pathNot: TEST },
      { path: "^app/src/features/[^/]+/.*screens?\\.tsx?$", pathNot: "^app/src/features/$1/" },
    ),
    rule(
      "libraries-stay-behind-ui",
      { path: "^app/src/", pathNot: `^app/src/(ui|platform)/|${TEST}` },
      { path: UI_LIBRARIES },
    ),
    rule("web-twins-stay-in-ui-and-platform", { path: "^app/src/(?!ui/|platform/).*\\.web\\.tsx?$" }, {}),
    rule("product-never-imports-tests", { path: "/src/", pathNot: TEST }, { path: TEST, pathNot: "node_modules" }),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ["exports"], conditionNames: ["import", "require", "default"] },
  },
};
