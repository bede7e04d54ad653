import type { ReactElement, ReactNode } from 'react';
import { AppText, Card } from '../ui';
import { MaskedText, type MaskedTextProps } from './MaskedText';

interface CurrentLineCardProps extends MaskedTextProps {
  /** The speaker's name, with anything that belongs beside it. */
  heading: string;
  isMine: boolean;
  /** Shown under the words. */
  children?: ReactNode;
}

export function CurrentLineCard({
  heading,
  isMine,
  children,
  ...textProps
}: CurrentLineCardProps): ReactElement {
  return (
    <Card testID="current-line" isHighlighted={isMine}>
      <AppText variant="speaker" tone={isMine ? 'accent' : 'warning'}>
        {heading}
      </AppText>
      <MaskedText {...textProps} />
      {children}
    </Card>
  );
}
