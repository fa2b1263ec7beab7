const { version } = require('../../package.json');

// Native settings come from the app that was built. This only tells Metro what to serve.
module.exports = {
  name: 'Domelight',
  slug: 'domelight',
  scheme: 'domelight',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};
