module.exports = {
  presets: ["babel-preset-expo"],
  // Jest can't run `import()`, which the bundlers split on.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
