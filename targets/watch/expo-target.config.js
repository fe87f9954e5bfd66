const { defineTarget } = require('../define-target');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) =>
  defineTarget(config, {
    type: 'watch',
    name: 'AmberdueWatch',
    bundleIdentifier: '.watch',
    deploymentTarget: '10.0',
    icon: '../../assets/icon.png',
    frameworks: ['CoreLocation', 'SwiftUI', 'WatchConnectivity', 'WidgetKit'],
    infoPlist: {
      NSUserActivityTypes: [`${config.ios.bundleIdentifier}.board`],
      WKApplication: true,
      WKRunsIndependentlyOfCompanionApp: true,
    },
  });
