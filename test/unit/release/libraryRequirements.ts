const CAMERA = 'NSCameraUsageDescription';
const MICROPHONE = 'NSMicrophoneUsageDescription';
const PHOTO_LIBRARY = 'NSPhotoLibraryUsageDescription';
const PLAYBACK_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
];
const SHARED_CPP_RUNTIME = [
  'app/build.gradle',
  'pickFirsts.add("**/libc++_shared.so")',
];

/** What each native library needs from the app's projects. `{}` means autolinking is enough. */
export const LIBRARY_REQUIREMENTS = {
  '@dr.pogodin/react-native-fs': {
    privacyCategories: ['FileTimestamp', 'DiskSpace'],
  },
  '@notifee/react-native': {
    permissions: [...PLAYBACK_PERMISSIONS, 'POST_NOTIFICATIONS', 'WAKE_LOCK'],
    playbackServices: ['app.notifee.core.ForegroundService'],
    androidSettings: [['build.gradle', '@notifee/react-native/android/libs']],
  },
  '@react-native-async-storage/async-storage': {
    privacyCategories: ['FileTimestamp'],
    androidSettings: [['gradle.properties', 'AsyncStorage_db_size_in_MB=1024']],
  },
  '@react-native-community/netinfo': { permissions: ['ACCESS_NETWORK_STATE'] },
  '@react-native-community/slider': {},
  expo: { infoKeys: ['UIApplicationSceneManifest'] },
  'expo-apple-authentication': {
    infoKeys: ['CFBundleAllowMixedLocalizations'],
    entitlements: ['com.apple.developer.applesignin'],
  },
  'expo-asset': {},
  'expo-audio': {
    infoKeys: [MICROPHONE],
    backgroundModes: ['audio'],
    permissions: [
      ...PLAYBACK_PERMISSIONS,
      'RECORD_AUDIO',
      'MODIFY_AUDIO_SETTINGS',
    ],
    playbackServices: ['expo.modules.audio.service.AudioControlsService'],
  },
  'expo-camera': {
    infoKeys: [CAMERA, MICROPHONE],
    permissions: ['CAMERA', 'RECORD_AUDIO'],
  },
  'expo-crypto': {},
  'expo-document-picker': {},
  'expo-file-system': { privacyCategories: ['FileTimestamp', 'DiskSpace'] },
  'expo-font': {},
  'expo-image-manipulator': { infoKeys: [PHOTO_LIBRARY] },
  'expo-keep-awake': {},
  'expo-linear-gradient': {},
  'expo-speech': { queriedActions: ['android.intent.action.TTS_SERVICE'] },
  'expo-speech-recognition': {
    infoKeys: [MICROPHONE, 'NSSpeechRecognitionUsageDescription'],
    permissions: ['RECORD_AUDIO'],
    queriedActions: ['android.speech.RecognitionService'],
  },
  'react-native-blob-util': {
    privacyCategories: ['FileTimestamp', 'DiskSpace'],
  },
  'react-native-gesture-handler': {},
  'react-native-image-picker': {
    infoKeys: [CAMERA, MICROPHONE, PHOTO_LIBRARY],
  },
  'react-native-incall-manager': {
    permissions: [
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'MODIFY_AUDIO_SETTINGS',
      'WAKE_LOCK',
    ],
  },
  'react-native-keychain': {},
  'react-native-pdf': {
    androidSettings: [
      SHARED_CPP_RUNTIME,
      ['build.gradle', 'jitpack.io'],
      ['app/proguard-rules.pro', 'io.legere.pdfiumandroid'],
    ],
  },
  'react-native-reanimated': {
    androidSettings: [['gradle.properties', 'newArchEnabled=true']],
  },
  'react-native-safe-area-context': {},
  'react-native-screens': {
    androidSettings: [
      [
        'app/src/main/java/app/cuelight/MainActivity.kt',
        'super.onCreate(null)',
      ],
    ],
  },
  // Its own FileProvider serves the cache, where every shared file is copied.
  'react-native-share': { infoKeys: ['NSPhotoLibraryAddUsageDescription'] },
  'react-native-svg': {},
  'react-native-video': {},
  // Its own manifest declares its FileProvider.
  'react-native-video-trim': {
    infoKeys: [PHOTO_LIBRARY],
    androidSettings: [
      SHARED_CPP_RUNTIME,
      ['app/proguard-rules.pro', 'com.arthenica'],
    ],
  },
  'react-native-webrtc': {
    infoKeys: [CAMERA, MICROPHONE, 'NSLocalNetworkUsageDescription'],
    privacyCategories: ['SystemBootTime'],
    permissions: [
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'CHANGE_NETWORK_STATE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
    ],
  },
  'react-native-worklets': {},
};
