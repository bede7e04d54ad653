import type { FirebaseOptions } from 'firebase/app';

interface BuildSettings {
  firebaseOptions: FirebaseOptions;
  /** Names of the required variables that were unset at bundle time. */
  missingNames: string[];
}

export function readBuildSettings(): BuildSettings {
  // The bundler inlines only literal process.env.EXPO_PUBLIC_* expressions.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID:
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  return {
    firebaseOptions: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    missingNames: Object.entries(variables)
      .filter(([, value]) => !value)
      .map(([name]) => name),
  };
}
