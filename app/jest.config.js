/** Packages that ship untranspiled source or ES modules. */
const TRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@rnmapbox",
  "@shopify/flash-list",
  "uilib-native",
  "standard-navigation",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src"],
  testMatch: ["**/*.test.ts?(x)"],
  resolver: "react-native-worklets/jest/resolver",
  setupFilesAfterEnv: ["<rootDir>/jest.setup.js"],
  moduleNameMapper: {
    "^lucide-react-native/icons/(.*)$": "<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1",
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED.join("|")})`],
});

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 60_000 };
