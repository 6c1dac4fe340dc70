const { name, slug, scheme, version, orientation, userInterfaceStyle } = require('../app.config');

// Only what Expo Go and the browser preview read. Native builds use the root configuration.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  web: { output: 'single', favicon: require.resolve('../assets/images/icon.png') },
  plugins: [['expo-router', { sitemap: false }]],
};
