const { expo } = require('../app.json');

// Native projects are generated from the repository root, so this project root runs no plugin.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  backgroundColor: expo.backgroundColor,
  platforms: ['ios', 'android', 'web'],
};
