import capitalize from 'lodash/capitalize';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useDisplayName } from '../../hooks/feed/usePeople';
import { useBlockedIds, useHides } from '../../hooks/feed/useSafety';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useServices';
import { createHide, setBlocked, setHidden } from '../../services/feed/safety';
import type { ReportTarget } from '../../types/report';
import {
  AppText,
  Button,
  ConfirmSheet,
  ErrorBanner,
  OfflineBanner,
  Row,
  RowGroup,
  Sheet,
} from '../ui';
import { ReportSheet } from './ReportSheet';

type Step = 'menu' | 'hidden' | 'report' | 'reported' | 'block';

interface SafetyMenuProps {
  target: ReportTarget;
  authorId: string;
  onClose(): void;
}

/** Hide, report and block. Results show in the sheet, because a toast would be behind a comment thread. */
export function SafetyMenu({
  target,
  authorId,
  onClose,
}: SafetyMenuProps): ReactElement {
  const session = useSession();
  const name = useDisplayName(authorId);
  const hide = createHide(target);
  const isHidden = useHides().has(hide.id);
  const canBlock = !useBlockedIds().has(authorId);
  const [step, setStep] = useState<Step>('menu');
  const hiding = useAction(async (shouldHide: boolean) => {
    await setHidden(session, [hide], shouldHide);
    if (shouldHide) {
      setStep('hidden');
    } else {
      onClose();
    }
  });

  const { kind } = target;
  const hiddenContent =
    kind === 'profile' ? 'their posts in your feed' : `this ${kind}`;
  const hidingError = <ErrorBanner message={hiding.errorMessage} />;

  switch (step) {
    case 'menu':
      return (
        <Sheet
          title={kind === 'profile' ? name : `${capitalize(kind)} by ${name}`}
          isPadded={false}
          footer={hidingError}
          onClose={onClose}
        >
          <RowGroup>
            <Row
              icon={isHidden ? Eye : EyeOff}
              title={`${isHidden ? 'Show' : 'Hide'} ${hiddenContent}`}
              onPress={() => hiding.run(!isHidden)}
            />
            <Row
              icon={Flag}
              title={`Report this ${kind}`}
              onPress={() => setStep('report')}
            />
            {canBlock && (
              <Row
                icon={Ban}
                title={`Block ${name}`}
                isDestructive
                onPress={() => setStep('block')}
              />
            )}
          </RowGroup>
        </Sheet>
      );
    case 'hidden':
      return (
        <Sheet
          title="Hidden"
          onClose={onClose}
          footer={
            <>
              <Button label="Done" onPress={onClose} />
              <Button
                variant="secondary"
                label="Undo"
                onPress={() => hiding.run(false)}
              />
            </>
          }
        >
          <AppText tone="quiet">{`You won't see ${hiddenContent}. ${name} isn't told.`}</AppText>
          {hidingError}
        </Sheet>
      );
    case 'report':
      return (
        <ReportSheet
          target={target}
          onReported={() => setStep('reported')}
          onClose={onClose}
        />
      );
    case 'reported':
      return (
        <Sheet
          title="Thanks for reporting it"
          onClose={onClose}
          footer={
            <>
              <Button label="Done" onPress={onClose} />
              {canBlock && (
                <Button
                  variant="secondary"
                  label={`Block ${name}`}
                  onPress={() => setStep('block')}
                />
              )}
            </>
          }
        >
          <AppText tone="quiet">
            {`A moderator will review this ${kind}. ${name} isn't told who reported it.`}
          </AppText>
          <OfflineBanner message="Your report is sent when you're back online." />
        </Sheet>
      );
    case 'block':
      return (
        <ConfirmSheet
          title={`Block ${name}?`}
          message="You stop following each other, and neither of you sees the other's posts or comments, even in a troupe. They aren't told. You can undo this in Settings."
          confirmLabel="Block"
          onConfirm={() => setBlocked(session, authorId, true)}
          onClose={onClose}
        />
      );
  }
}
