import { useState, type ReactElement } from 'react';
import { useLineAnalysis } from '../../hooks/analysis/useLineAnalysis';
import { PaywallSheet } from '../billing/PaywallSheet';
import type { LineSheetProps } from '../script/LinePreview';
import { AnalysisOfferSheet } from './AnalysisOfferSheet';
import { AnalysisResultSheet } from './AnalysisResultSheet';

/** Shows the line's stored analysis; without one, the offer to run it or the paywall. */
export function AnalysisSheet(props: LineSheetProps): ReactElement | null {
  const { isLoaded, analysis, paywallReason, request, isUploading } =
    useLineAnalysis(props.content, props.line);
  const [isPaywallRequested, setIsPaywallRequested] = useState(false);

  if (!isLoaded) {
    return null;
  }
  if (paywallReason && (!analysis || isPaywallRequested)) {
    return (
      <PaywallSheet
        reason={paywallReason}
        onClose={analysis ? () => setIsPaywallRequested(false) : props.onClose}
      />
    );
  }
  if (!analysis) {
    return (
      <AnalysisOfferSheet
        {...props}
        request={request}
        isUploading={isUploading}
      />
    );
  }
  return (
    <AnalysisResultSheet
      {...props}
      analysis={analysis}
      request={request}
      onRerun={paywallReason ? () => setIsPaywallRequested(true) : request.run}
    />
  );
}
