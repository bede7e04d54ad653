import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnalyses } from '../../hooks/analysis/useLineAnalysis';
import { useNotesByLineId } from '../../hooks/notes/useNotes';
import { useToast } from '../../hooks/useToast';
import { cutLine } from '../../services/editing/lineChanges';
import { space } from '../../theme/tokens';
import { listNoteEntries } from '../../types/note';
import { AnalysisSheet } from '../analysis/AnalysisSheet';
import { CommentsSheet } from '../comments/CommentsSheet';
import { EditLineSheet } from '../editing/EditLineSheet';
import type { LineEditSheetProps } from '../editing/LineEditSheetProps';
import { RearrangeLineSheet } from '../editing/RearrangeLineSheet';
import { NoteSheet } from '../notes/NoteSheet';
import {
  AppText,
  ControlPanel,
  PanelButton,
  Row,
  RowGroup,
  Sheet,
} from '../ui';
import { LinePreview } from './LinePreview';

interface LineActionsProps extends LineEditSheetProps {
  onRehearse(): void;
}

/** The sheet that a tap on a line opens, and the sheets that it leads to. */
export function LineActions({
  onRehearse,
  ...props
}: LineActionsProps): ReactElement {
  const { content, role, line, editor, onClose } = props;
  const { showError } = useToast();
  const note = useNotesByLineId(content.script.id).get(line.id);
  // Prefetched, so that a stored analysis never opens on the paywall first.
  useAnalyses(content.script.id);
  const [step, setStep] = useState<
    'menu' | 'edit' | 'note' | 'analysis' | 'comment' | 'rearrange'
  >('menu');

  switch (step) {
    case 'edit':
      return <EditLineSheet {...props} />;
    case 'note':
      return <NoteSheet {...props} />;
    case 'analysis':
      return <AnalysisSheet {...props} />;
    case 'comment':
      return <CommentsSheet {...props} />;
    case 'rearrange':
      return <RearrangeLineSheet {...props} />;
    case 'menu':
      return (
        <Sheet title="This line" isPadded={false} onClose={onClose}>
          <View style={styles.summary}>
            <LinePreview content={content} role={role} line={line} />
            {note &&
              listNoteEntries(note).map(({ topic, label, text }) => (
                <AppText
                  key={topic}
                  variant="caption"
                  tone="quiet"
                  numberOfLines={3}
                >
                  {label}: {text}
                </AppText>
              ))}
            <ControlPanel>
              <PanelButton
                icon={Pencil}
                label="Edit"
                onPress={() => setStep('edit')}
              />
              <PanelButton
                icon={StickyNote}
                label="Note"
                onPress={() => setStep('note')}
              />
              {line.kind === 'dialogue' && (
                <PanelButton
                  icon={Lightbulb}
                  label="Analyse"
                  onPress={() => setStep('analysis')}
                />
              )}
              <PanelButton
                icon={MessageCircle}
                label="Comment"
                onPress={() => setStep('comment')}
              />
            </ControlPanel>
          </View>
          <RowGroup>
            <Row icon={Mic} title="Rehearse from here" onPress={onRehearse} />
            <Row
              icon={ListPlus}
              title="More edits"
              subtitle="Add, split, join, move or restore"
              hasChevron
              onPress={() => setStep('rearrange')}
            />
            <Row
              icon={Scissors}
              title="Cut this line"
              isDestructive
              onPress={() => {
                onClose();
                editor.apply('Line cut', [cutLine(line)]).catch(showError);
              }}
            />
          </RowGroup>
        </Sheet>
      );
  }
}

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    gap: space.sm,
  },
});
