import type { ReactElement, ReactNode } from 'react';
import { Card } from '../ui';
import { MaskedText, type MaskedTextProps } from './MaskedText';
import { SpeakerHeading, type SpeakerHeadingProps } from './SpeakerHeading';

interface CurrentLineCardProps extends MaskedTextProps, SpeakerHeadingProps {
  /** Shown under the words. */
  children?: ReactNode;
}

export function CurrentLineCard({
  speakerName,
  detail,
  isMine,
  children,
  ...textProps
}: CurrentLineCardProps): ReactElement {
  return (
    <Card testID="current-line" isHighlighted={isMine}>
      <SpeakerHeading
        speakerName={speakerName}
        detail={detail}
        isMine={isMine}
      />
      <MaskedText {...textProps} />
      {children}
    </Card>
  );
}
