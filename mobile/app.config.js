const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

// Android cannot allow plain HTTP by address range. The app itself refuses it for public addresses.
const withPlainHttp = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'true';
    return mod;
  });

// Notifications are local, and the push entitlement cannot be signed with a free Apple account.
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** What app.json has no setting for. */
module.exports = ({ config }) => withoutRemotePush(withPlainHttp(config));
