module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only the Paper components in use, which leaves out a 1.3 MB icon font.
  env: { production: { plugins: ['react-native-paper/babel'] } },
}
