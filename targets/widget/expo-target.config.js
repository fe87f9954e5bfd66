const { defineTarget, widgetInfoPlist } = require('../define-target');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) =>
  defineTarget(config, {
    type: 'widget',
    name: 'AmberdueWidget',
    bundleIdentifier: '.widget',
    deploymentTarget: '17.0',
    frameworks: ['CoreLocation'],
    infoPlist: widgetInfoPlist,
  });
