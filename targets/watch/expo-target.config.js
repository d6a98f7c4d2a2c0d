const { getWatchEntitlements } = require('../../plugins/apple/appGroup');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'AlboraWatch',
  displayName: config.name,
  bundleIdentifier: '.watchkitapp',
  icon: '../../assets/icon.png',
  frameworks: ['AppIntents', 'WatchConnectivity', 'WidgetKit'],
  entitlements: getWatchEntitlements(config),
});
