import type { ReactElement } from 'react';
import type { LineAnalysis } from '../../hooks/analysis/useLineAnalysis';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { LineSheetProps } from '../script/LinePreview';
import { AppText, Button, ErrorBanner, OfflineBanner } from '../ui';
import { AnalysisFrame } from './AnalysisFrame';

export function AnalysisOfferSheet({
  request,
  isUploading,
  ...props
}: LineSheetProps &
  Pick<LineAnalysis, 'request' | 'isUploading'>): ReactElement {
  const isOnline = useIsOnline();
  const busyLabel = isUploading
    ? 'Backing up your script first'
    : 'Reading the scene';
  return (
    <AnalysisFrame
      {...props}
      footer={
        <>
          <OfflineBanner message="Go online to analyse a new line. The ones you have analysed still open." />
          {isOnline && <ErrorBanner message={request.errorMessage} />}
          <Button
            label={request.isPending ? busyLabel : 'Analyse this line'}
            isBusy={request.isPending}
            isDisabled={!isOnline}
            onPress={request.run}
          />
        </>
      }
    >
      <AppText>
        Get six questions a director might ask about this moment, from what you
        want to what stands in your way, and three readings to try.
      </AppText>
      <AppText variant="caption" tone="quiet">
        This uses one analysis. Coming back to it is free, even offline.
      </AppText>
    </AnalysisFrame>
  );
}
