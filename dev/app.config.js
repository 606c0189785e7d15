module.exports = {
  name: 'Tawny',
  slug: 'tawny',
  scheme: 'tawny',
  version: require('../package.json').version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
};
