module.exports = {
  presets: ["module:@react-native/babel-preset"],
  // zod is written with `export * as`.
  plugins: ["@babel/plugin-transform-export-namespace-from"],
  // Metro handles import() itself; Jest needs it as require().
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
