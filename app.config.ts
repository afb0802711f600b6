import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';
import { firebaseFiles, hasFirebaseFiles } from './scripts/firebaseFiles';
import { readPermissionPromptLocales } from './scripts/permissionPromptLocales';
import english from './src/locales/en.json';

const APPLICATION_ID = 'app.maju.interpreter';
const BACKGROUND_COLOR = '#0B1A1F';
const {
  microphone: MICROPHONE_PURPOSE,
  camera: CAMERA_PURPOSE,
  photos: PHOTOS_PURPOSE,
} = english.systemPrompts;

type Plugins = NonNullable<ExpoConfig['plugins']>;

const firebasePlugins: Plugins = [
  // Swift Package Manager, the default, rejects static frameworks.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const firebaseIosBuildProperties = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics', 'react-native-webrtc'],
};

const plugins: Plugins = [
  'expo-asset',
  'expo-font',
  'expo-image',
  [
    'expo-splash-screen',
    { image: './src/assets/brand/splash.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  // The app sets its own layout direction, so that a language change needs no restart.
  ['expo-localization', { supportsRTL: false }],
  ['expo-audio', { microphonePermission: MICROPHONE_PURPOSE, enableBackgroundPlayback: false }],
  [
    'react-native-audio-api',
    {
      iosMicrophonePermission: MICROPHONE_PURPOSE,
      androidFSTypes: ['microphone'],
      androidPermissions: [
        'android.permission.FOREGROUND_SERVICE',
        'android.permission.FOREGROUND_SERVICE_MICROPHONE',
      ],
      disableFFmpeg: true,
      disableStaticExternalLibs: true,
    },
  ],
  ['expo-camera', { cameraPermission: CAMERA_PURPOSE, microphonePermission: MICROPHONE_PURPOSE }],
  [
    'expo-image-picker',
    {
      photosPermission: PHOTOS_PURPOSE,
      cameraPermission: CAMERA_PURPOSE,
      microphonePermission: MICROPHONE_PURPOSE,
    },
  ],
  [
    '@config-plugins/react-native-webrtc',
    { cameraPermission: CAMERA_PURPOSE, microphonePermission: MICROPHONE_PURPOSE },
  ],
  './plugins/withCallKeep',
  [
    'expo-build-properties',
    {
      android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
      ios: hasFirebaseFiles ? firebaseIosBuildProperties : {},
    },
  ],
  ...(hasFirebaseFiles ? firebasePlugins : []),
];

// Room links point at the web version, and open the app where it is installed. See docs/rooms.md.
const webAppUrl = process.env.EXPO_PUBLIC_WEB_URL;
const roomLinkHosts = webAppUrl ? [new URL(webAppUrl).host] : [];

const config: ExpoConfig = {
  name: 'Maju',
  slug: 'maju',
  scheme: 'maju',
  version,
  icon: './src/assets/brand/icon.png',
  locales: readPermissionPromptLocales(),
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: roomLinkHosts.map((host) => `applinks:${host}`),
    googleServicesFile: hasFirebaseFiles ? firebaseFiles.ios : undefined,
  },
  android: {
    package: APPLICATION_ID,
    intentFilters: roomLinkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/join/' },
    })),
    adaptiveIcon: {
      foregroundImage: './src/assets/brand/adaptive-icon.png',
      monochromeImage: './src/assets/brand/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    googleServicesFile: hasFirebaseFiles ? firebaseFiles.android : undefined,
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { favicon: './src/assets/brand/favicon.png', output: 'single', themeColor: BACKGROUND_COLOR },
  extra: { hasFirebase: hasFirebaseFiles },
  plugins,
};

/** AsyncStorage on Android holds 6 MB by default, less than one large glossary and its notes. */
function withLargeAsyncStorage(expoConfig: ExpoConfig): ExpoConfig {
  return withGradleProperties(expoConfig, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      '512',
    );
    return gradleConfig;
  });
}

export default withLargeAsyncStorage(config);
