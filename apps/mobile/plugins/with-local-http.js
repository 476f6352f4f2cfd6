const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// A release build would refuse a server on the home network. Android cannot
// allow plain HTTP by address range, so the sign-in form keeps it to those.
module.exports = config =>
  withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults
    );
    application.$['android:usesCleartextTraffic'] = 'true';
    return mod;
  });
