const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const CONNECTION_SERVICE_NAME = 'io.wazo.callkeep.VoiceConnectionService';

const ANDROID_PERMISSIONS = [
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  'android.permission.FOREGROUND_SERVICE_PHONE_CALL',
];

function withConnectionService(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== CONNECTION_SERVICE_NAME,
    );
    const connectionService = {
      $: {
        'android:name': CONNECTION_SERVICE_NAME,
        'android:exported': 'true',
        'android:foregroundServiceType': 'phoneCall|microphone',
        'android:permission': 'android.permission.BIND_TELECOM_CONNECTION_SERVICE',
      },
      'intent-filter': [{ action: [{ $: { 'android:name': 'android.telecom.ConnectionService' } }] }],
    };
    application.service = [...otherServices, connectionService];
    return manifestConfig;
  });
}

function withVoipBackgroundMode(config) {
  return withInfoPlist(config, (plistConfig) => {
    const modes = plistConfig.modResults.UIBackgroundModes ?? [];
    plistConfig.modResults.UIBackgroundModes = [...new Set([...modes, 'voip'])];
    return plistConfig;
  });
}

/** Configures react-native-callkeep, whose published plugin supports Expo 56 at most. */
module.exports = function withCallKeep(config) {
  const configWithPermissions = AndroidConfig.Permissions.withPermissions(config, ANDROID_PERMISSIONS);
  return withVoipBackgroundMode(withConnectionService(configWithPermissions));
};
