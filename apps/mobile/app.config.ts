import type { ExpoConfig } from 'expo/config';

const appId = process.env.APP_ID ?? 'org.biblestudynotebook.app';
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
const pushProjectId = process.env.EXPO_PUBLIC_PUSH_PROJECT_ID;

if (process.env.EAS_BUILD_PROFILE === 'production' && !serverUrl?.startsWith('https://')) {
  throw new Error('A store build needs EXPO_PUBLIC_SERVER_URL, the https address of its server.');
}

const linkHosts = serverUrl?.startsWith('https://') ? [new URL(serverUrl).hostname] : [];
const linkPaths = ['/join/', '/groups/', '/reset-password', '/verify-email'];

/** Declared so that the app can tell which of them is installed. */
const bibleAppSchemes = [
  'youversion',
  'olivetree',
  'logosref',
  'blb',
  'accord',
  'jwlibrary',
  'gospellibrary',
];

const names = { en: 'Study Notebook', pt: 'Caderno Bíblico', es: 'Cuaderno Bíblico' };
const cameraReasons = {
  en: 'To put a photo of a slide, a board or a page in your note.',
  pt: 'Para pôr na sua nota a foto de um slide, um quadro ou uma página.',
  es: 'Para poner en tu nota la foto de una diapositiva, una pizarra o una página.',
};
const libraryReasons = {
  en: 'To put the photos that you choose in your note.',
  pt: 'Para pôr na sua nota as fotos que você escolher.',
  es: 'Para poner en tu nota las fotos que elijas.',
};
const savingReasons = {
  en: 'To save a photo from a note to your library.',
  pt: 'Para salvar a foto de uma nota na sua galeria.',
  es: 'Para guardar la foto de una nota en tu galería.',
};
const green = '#1F5C4D';

const apiReasons = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

// Notes on Scripture reveal their writer's religion, which Apple counts as sensitive.
const collectedData = [
  'EmailAddress',
  'Name',
  'UserID',
  'OtherUserContent',
  'PhotosorVideos',
  'SensitiveInfo',
  ...(pushProjectId ? ['DeviceID'] : []),
];

const config: ExpoConfig = {
  name: names.en,
  slug: 'bible-study-notebook',
  version: '0.2.0',
  scheme: 'biblestudynotebook',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    (['en', 'pt', 'es'] as const).map((language) => [
      language,
      {
        ios: {
          CFBundleDisplayName: names[language],
          NSCameraUsageDescription: cameraReasons[language],
          NSPhotoLibraryUsageDescription: libraryReasons[language],
          NSPhotoLibraryAddUsageDescription: savingReasons[language],
        },
        android: { app_name: names[language] },
      },
    ]),
  ),
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: linkHosts.flatMap((host) => [`applinks:${host}`, `webcredentials:${host}`]),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      LSApplicationQueriesSchemes: bibleAppSchemes,
      // Without it the share sheet has no Save Image.
      NSPhotoLibraryAddUsageDescription: savingReasons.en,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(apiReasons).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: collectedData.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: appId,
    googleServicesFile: pushProjectId ? process.env.GOOGLE_SERVICES_JSON : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/silhouette.png',
      backgroundColor: green,
    },
    // Notes leave the device only for the user's own server.
    allowBackup: false,
    // The template and the libraries ask for these; the app uses none.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.VIBRATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      ...(pushProjectId ? [] : ['com.google.android.c2dm.permission.RECEIVE']),
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: linkPaths.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single' },
  plugins: [
    // First, because a plugin listed earlier has the last word.
    ['./plugins/withoutPush', { untilAsked: Boolean(pushProjectId) }],
    './plugins/withOldAndroidCamera',
    ['./plugins/withQueriedSchemes', bibleAppSchemes],
    ['expo-router', { sitemap: false }],
    'expo-apple-authentication',
    // Built with Xcode 27, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-image-picker',
      {
        cameraPermission: cameraReasons.en,
        photosPermission: libraryReasons.en,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(names) }],
    ['expo-notifications', { icon: './assets/notification.png', color: green }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#F6F2EA',
        dark: { backgroundColor: '#141614' },
      },
    ],
  ],
};

// Without its options this plugin wants a Firebase configuration.
if (googleIosClientId) {
  const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
  config.plugins?.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
}

export default config;
