import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { getDeviceLocale, isSameLocale, rankByLocale } from '../speech/locales';
import type { RecognitionEngine } from '../speechDevices';

interface RecognitionSupport {
  engine: RecognitionEngine;
  /** iOS accepts only a locale from its own list, never a bare language. */
  locale: string;
}

export async function findRecognitionSupport(
  language: string,
): Promise<RecognitionSupport> {
  // Android lists no locales before version 13, and some of its services reject the query.
  const { locales, installedLocales } = await Recognition.getSupportedLocales(
    {},
  ).catch(() => ({ locales: [], installedLocales: [] }));
  const [installedLocale] = rankByLocale(installedLocales, String, language);
  const [supportedLocale] = rankByLocale(locales, String, language);

  if (
    installedLocale !== undefined &&
    Recognition.supportsOnDeviceRecognition() &&
    // iOS reports support for the phone's locale only, and goes online silently for others.
    (Platform.OS !== 'ios' || isSameLocale(installedLocale, getDeviceLocale()))
  ) {
    return { engine: 'onDevice', locale: installedLocale };
  }
  const isOnlineSupported =
    Recognition.isRecognitionAvailable() &&
    (Platform.OS !== 'ios' || supportedLocale !== undefined);
  return {
    engine: isOnlineSupported ? 'online' : 'levels',
    locale: supportedLocale ?? language,
  };
}

export async function requestRecognitionPermission(
  engine: RecognitionEngine,
): Promise<boolean> {
  const { granted } = await Recognition.requestMicrophonePermissionsAsync();
  if (granted && engine === 'online' && Platform.OS === 'ios') {
    // If this is refused, sessions fail and the recognizer falls back to levels.
    await Recognition.requestSpeechRecognizerPermissionsAsync();
  }
  return granted;
}
