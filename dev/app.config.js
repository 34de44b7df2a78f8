const { expo } = require('../app.json');

const { name, slug, version, scheme, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['web'],
  web: { favicon: '../assets/icon.png' },
};
