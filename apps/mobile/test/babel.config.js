/** Loads a dependency's module at its first use. Each test file loads the app again, and never uses most modules. */
const lazyImports = () => true;

module.exports = {
  extends: '../babel.config.js',
  overrides: [
    { test: /node_modules/, presets: [['babel-preset-expo', { lazyImports }]] },
    {
      // Jest has no UI thread, so it runs the worklets inside these libraries as ordinary functions.
      test: /react-native-(reanimated|skia|worklets)/,
      presets: [['babel-preset-expo', { lazyImports, worklets: false, reanimated: false }]],
    },
  ],
};
