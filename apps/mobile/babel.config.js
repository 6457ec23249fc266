module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Bundles only the Paper components that are imported.
    production: { plugins: ["react-native-paper/babel"] },
    // Jest has no import() of its own, and screens load lazily.
    test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
  },
};
