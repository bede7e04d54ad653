import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useServices';
import { sendReport } from '../../services/feed/safety';
import type { ReportReason, ReportTarget } from '../../types/report';
import { Button, ErrorBanner, Row, RowGroup, Sheet } from '../ui';

const REASONS: { value: ReportReason; title: string }[] = [
  { value: 'confidential', title: 'Confidential or stolen material' },
  { value: 'harassment', title: 'Harassment or hate' },
  { value: 'sexual', title: 'Nudity or sexual content' },
  { value: 'violence', title: 'Violence or self-harm' },
  { value: 'spam', title: 'Spam, a scam or a fake account' },
  { value: 'other', title: 'Something else' },
];

interface ReportSheetProps {
  target: ReportTarget;
  onReported(): void;
  onClose(): void;
}

export function ReportSheet({
  target,
  onReported,
  onClose,
}: ReportSheetProps): ReactElement {
  const session = useSession();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const submission = useAction(async () => {
    if (reason) {
      await sendReport(session, target, reason);
      onReported();
    }
  });
  return (
    <Sheet
      title={`What's wrong with this ${target.kind}?`}
      isPadded={false}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={submission.errorMessage} />
          <Button
            label="Send report"
            isDisabled={!reason}
            isBusy={submission.isPending}
            onPress={submission.run}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label="Reason">
        <RowGroup>
          {REASONS.map(({ value, title }) => (
            <Row
              key={value}
              title={title}
              isSelected={value === reason}
              onPress={() => setReason(value)}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
