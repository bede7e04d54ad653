import type { ReactElement, ReactNode } from 'react';
import { formatCount } from '../../constants/format';
import { usePlan } from '../../hooks/billing/usePlan';
import { LinePreview, type LineSheetProps } from '../script/LinePreview';
import { AppText, Sheet } from '../ui';

interface AnalysisFrameProps extends LineSheetProps {
  footer: ReactNode;
  children: ReactNode;
}

/** The sheet's title, the remaining quota and the line. */
export function AnalysisFrame({
  footer,
  children,
  onClose,
  ...lineProps
}: AnalysisFrameProps): ReactElement {
  const { isLoaded, analyses } = usePlan();
  return (
    <Sheet
      title="Work on this line"
      headerRight={
        isLoaded && (
          <AppText variant="caption" tone="quiet">
            {formatCount(analyses.remaining, 'analysis', 'analyses')} left
          </AppText>
        )
      }
      footer={footer}
      onClose={onClose}
    >
      <LinePreview {...lineProps} />
      {children}
    </Sheet>
  );
}
