module.exports = {
  presets: ["module:@react-native/babel-preset"],
  // zod is written with `export * as`.
  plugins: ["@babel/plugin-transform-export-namespace-from"],
};
