import { rankByLocale } from '../../../src/device/speech/locales';
import { selectVoice } from '../../../src/device/speech/utterances';
import type { Speaker } from '../../../src/device/speechDevices';
import { createPlayback } from '../../../src/rehearsal/createPlayback';
import { createFliteSpeaker } from './fliteSpeaker';

/** Remote voices are excluded, because they send the script to a server. */
function listVoices(language: string): SpeechSynthesisVoice[] {
  return rankByLocale(
    speechSynthesis.getVoices().filter(voice => voice.localService),
    voice => voice.lang,
    language,
  );
}

const speakWithSystemVoice: Speaker['speak'] = (
  { text, language, voiceIndex },
  options,
) =>
  createPlayback(Promise.resolve(), (_, settle) => {
    const utterance = Object.assign(
      new SpeechSynthesisUtterance(text),
      selectVoice(listVoices(language), voiceIndex),
      options,
    );
    utterance.onend = () => settle('finished');
    utterance.onerror = () => settle('failed');
    speechSynthesis.speak(utterance);
    return () => speechSynthesis.cancel();
  });

export function createBrowserSpeaker(): Speaker {
  const fliteSpeaker = createFliteSpeaker();
  // The first call starts loading the list.
  speechSynthesis.getVoices();
  return {
    prepare(utterance) {
      if (listVoices(utterance.language).length === 0) {
        fliteSpeaker.prepare(utterance);
      }
    },
    speak: (utterance, options) =>
      listVoices(utterance.language).length === 0
        ? fliteSpeaker.speak(utterance, options)
        : speakWithSystemVoice(utterance, options),
  };
}
