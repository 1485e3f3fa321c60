const { expo } = require('../app.json');

// Native builds come from the root project, so its plugins and assets are left out.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  ios: { supportsTablet: true },
};
