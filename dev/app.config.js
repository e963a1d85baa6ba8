const path = require('node:path');

const { expo } = require('../app.json');

const iconPath = path.join(__dirname, '..', expo.icon);

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  userInterfaceStyle: expo.userInterfaceStyle,
  experiments: expo.experiments,
  platforms: [...expo.platforms, 'web'],
  icon: iconPath,
  web: { favicon: iconPath },
};
