import type { ReactElement } from 'react';
import { useAnswerDrafts } from '../../hooks/analysis/useAnswerDrafts';
import { useAction, type Action } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Analysis } from '../../types/analysis';
import type { LineSheetProps } from '../script/LinePreview';
import { Banner, Button, ErrorBanner, OfflineBanner } from '../ui';
import { AnalysisFrame } from './AnalysisFrame';
import { QuestionPanel } from './QuestionPanel';
import { ReadingList } from './ReadingList';

interface AnalysisResultSheetProps extends LineSheetProps {
  analysis: Analysis;
  request: Action<void>;
  onRerun(): void;
}

export function AnalysisResultSheet({
  analysis,
  request,
  onRerun,
  onClose,
  ...lineProps
}: AnalysisResultSheetProps): ReactElement {
  const { content, line } = lineProps;
  const canRerun = useIsOnline() && !request.isPending;
  const drafts = useAnswerDrafts(content, line);
  const closing = useAction(async () => {
    await drafts.saveAnswers();
    onClose();
  });

  return (
    <AnalysisFrame
      {...lineProps}
      onClose={() => closing.run()}
      footer={
        <>
          <ErrorBanner
            title="Your answers aren't saved"
            message={closing.errorMessage}
            action={{ label: 'Close without saving', onPress: onClose }}
          />
          <Button
            label="Save to my notes"
            isBusy={closing.isPending}
            onPress={closing.run}
          />
        </>
      }
    >
      <OfflineBanner message="Your answers are saved on this phone, and sync later." />
      {analysis.lineText !== line.text && (
        <Banner
          title="This line has changed"
          message={
            request.errorMessage ??
            'These questions are about its earlier wording. New ones use one analysis.'
          }
          action={
            canRerun ? { label: 'Analyse again', onPress: onRerun } : undefined
          }
        />
      )}
      <QuestionPanel analysis={analysis} drafts={drafts} />
      <ReadingList content={content} line={line} readings={analysis.readings} />
    </AnalysisFrame>
  );
}
