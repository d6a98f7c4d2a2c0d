/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'AlboraWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
});
