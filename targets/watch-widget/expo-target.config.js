const { getWatchEntitlements } = require('../../plugins/apple/appGroup');

// This directory's name must sort after `watch`, or the complications are embedded in the phone app.
/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'AlboraWatchWidget',
  displayName: config.name,
  bundleIdentifier: '.watchkitapp.widget',
  entitlements: getWatchEntitlements(config),
});
