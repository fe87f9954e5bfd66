const { defineTarget, widgetInfoPlist } = require('../define-target');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) =>
  defineTarget(config, {
    type: 'watch-widget',
    name: 'AmberdueGlance',
    // An extension's id must extend that of the app which holds it.
    bundleIdentifier: '.watch.glance',
    deploymentTarget: '10.0',
    frameworks: ['CoreLocation'],
    infoPlist: widgetInfoPlist,
  });
