const { name, slug, scheme, platforms, userInterfaceStyle, android } = require('../app.json').expo;

// Native settings are omitted: a development build is compiled from the root configuration.
module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  android: { package: android.package },
  platforms: [...platforms, 'web'],
};
