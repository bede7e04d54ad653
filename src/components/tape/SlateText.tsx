import type { ReactElement } from 'react';
import type { SelfTape } from '../../hooks/tape/useSelfTape';
import { useProfile } from '../../hooks/useAccount';
import { useSession } from '../../hooks/useServices';
import { PrompterSpeech } from './PrompterSpeech';

export function SlateText({ tape }: { tape: SelfTape }): ReactElement {
  const name = useProfile(useSession().userId)?.displayName ?? '[your name]';
  const roleName = tape.details.roleName || '[the role]';
  return (
    <PrompterSpeech
      speakerName="Slate"
      text={`Hi, I'm ${name}, reading for ${roleName}. [Add what casting asked for.]`}
      isMine
      fontSize={tape.preferences.value.prompterFontSize}
    />
  );
}
