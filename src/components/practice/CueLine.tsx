import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSpokenText } from '../../memory/lineText';
import { getCueExcerpt } from '../../rehearsal/cueExcerpt';
import { space } from '../../theme/tokens';
import { SpeechText } from '../script/SpeechText';
import { AppText } from '../ui';

const MAX_FULL_TEXT_LENGTH = 140;

interface CueLineProps {
  speakerName: string;
  /** The line's stored text. */
  text: string;
}

function shortenCue(text: string): string {
  const spokenText = getSpokenText(text);
  return spokenText.length <= MAX_FULL_TEXT_LENGTH
    ? spokenText
    : `… ${getCueExcerpt(spokenText)}`;
}

/** The speech before the current line. A long one shows only its end. */
export function CueLine({ speakerName, text }: CueLineProps): ReactElement {
  return (
    <View style={styles.cue}>
      <AppText variant="speaker" tone="quiet" numberOfLines={1}>
        {speakerName}
      </AppText>
      <SpeechText
        tone="quiet"
        text={text.length <= MAX_FULL_TEXT_LENGTH ? text : shortenCue(text)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cue: { gap: 2, paddingHorizontal: space.md, paddingVertical: space.sm },
});
