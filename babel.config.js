module.exports = {
  presets: ['babel-preset-expo'],
  // Without this plugin, every Paper component is bundled and evaluated at start-up.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
