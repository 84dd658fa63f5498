const { version } = require('../mobile/package.json');

module.exports = {
  name: 'Whichdoor',
  slug: 'whichdoor-preview',
  version,
  scheme: 'whichdoor',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../mobile/assets/favicon.png' },
};
