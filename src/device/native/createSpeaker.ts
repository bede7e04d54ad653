import * as Speech from 'expo-speech';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { getBaseLanguage } from '../../memory/readings';
import { createPlayback } from '../../rehearsal/createPlayback';
import { rankByLocale } from '../speech/locales';
import { selectVoice, splitUtteranceText } from '../speech/utterances';
import type { AudioMode, Speaker } from '../speechDevices';

/** iOS's novelty and Eloquence voices, and Android's online voices and default-voice aliases. */
const EXCLUDED_VOICE_PATTERN =
  /speech\.synthesis\.voice|eloquence|-network$|-language$/i;

async function listVoices(): Promise<Speech.Voice[]> {
  // Without a list, the system's default voice for the language speaks.
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  const rankedVoices = sortBy(
    voices.filter(voice => !EXCLUDED_VOICE_PATTERN.test(voice.identifier)),
    // expo-speech reports iOS's premium voices with the default quality.
    voice => !voice.identifier.includes('premium'),
    voice => voice.quality !== Speech.VoiceQuality.Enhanced,
    voice => voice.identifier,
  );
  // iOS lists each quality of a voice, as in "Ava" and "Ava (Enhanced)".
  return uniqBy(rankedVoices, voice => voice.name.replace(/ \(.*/, ''));
}

export function createSpeaker(audioMode: AudioMode): Speaker {
  const loadVoices = once(listVoices);
  return {
    // On Android, listing the voices also starts the engine.
    prepare: () => void loadVoices(),
    speak: ({ text, language, voiceIndex }, { rate, volume }) =>
      createPlayback(
        audioMode.waitUntilApplied().then(loadVoices),
        (voices, settle) => {
          const { voice, pitch } = selectVoice(
            rankByLocale(voices, candidate => candidate.language, language),
            voiceIndex,
          );
          const chunks = splitUtteranceText(text, Speech.maxSpeechInputLength);
          let pendingChunkCount = chunks.length;
          chunks.forEach(chunk =>
            Speech.speak(chunk, {
              // Android parses this as a bare language code.
              language: getBaseLanguage(language),
              voice: voice?.identifier,
              pitch,
              rate,
              volume,
              onDone() {
                if (--pendingChunkCount === 0) {
                  settle('finished');
                }
              },
              onStopped: () => settle('interrupted'),
              onError: () => settle('failed'),
            }),
          );
          return () => {
            if (pendingChunkCount > 0) {
              void Speech.stop();
            }
          };
        },
      ),
  };
}
