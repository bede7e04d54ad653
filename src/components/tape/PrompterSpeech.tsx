import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fontFamily, space } from '../../theme/tokens';
import { SpeechText } from '../script/SpeechText';
import { AppText } from '../ui';

const CUE_FONT_SHARE = 0.72;
const LINE_HEIGHT_EMS = 1.28;

interface PrompterSpeechProps {
  speakerName: string;
  text: string;
  isMine: boolean;
  /** The size of the actor's own lines. */
  fontSize: number;
}

export function PrompterSpeech({
  speakerName,
  text,
  isMine,
  fontSize,
}: PrompterSpeechProps): ReactElement {
  const size = isMine ? fontSize : CUE_FONT_SHARE * fontSize;
  return (
    <View style={styles.speech}>
      <AppText
        variant="speaker"
        tone={isMine ? 'accent' : 'quiet'}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {speakerName}
      </AppText>
      <SpeechText
        text={text}
        allowFontScaling={false}
        style={[
          isMine ? styles.ownLine : styles.cue,
          { fontSize: size, lineHeight: LINE_HEIGHT_EMS * size },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  speech: { paddingHorizontal: space.lg, paddingTop: space.md },
  ownLine: { fontFamily: fontFamily.semibold },
  cue: { color: '#BDBDC2' },
});
