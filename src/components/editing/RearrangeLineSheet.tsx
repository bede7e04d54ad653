import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListStart from 'lucide-react-native/icons/list-start';
import Merge from 'lucide-react-native/icons/merge';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Split from 'lucide-react-native/icons/split';
import { useState, type ReactElement } from 'react';
import { useToast } from '../../hooks/useToast';
import { formatCharacterNames } from '../../memory/lineText';
import {
  findNextLineInScene,
  getLinePosition,
  joinLines,
  listSplitOffsets,
} from '../../services/editing/lineChanges';
import type { Line, ScriptContent } from '../../types/script';
import { Row, RowGroup, Sheet } from '../ui';
import { InsertLineSheet } from './InsertLineSheet';
import type { LineEditSheetProps } from './LineEditSheetProps';
import { LineHistorySheet } from './LineHistorySheet';
import { MoveLineSheet } from './MoveLineSheet';
import { SplitLineSheet } from './SplitLineSheet';
import { SplitSceneSheet } from './SplitSceneSheet';

/** A warning when the join changes who says the words of `nextLine`. */
function describeJoin(
  content: ScriptContent,
  line: Line,
  nextLine: Line,
): string | undefined {
  const speakerName = formatCharacterNames(content, line.characterIds);
  if (speakerName === formatCharacterNames(content, nextLine.characterIds)) {
    return undefined;
  }
  return speakerName
    ? `${speakerName} will say both`
    : 'Both will become action';
}

/** The less frequent edits of a line, each in a sheet of its own. */
export function RearrangeLineSheet(props: LineEditSheetProps): ReactElement {
  const { content, line, editor, onClose } = props;
  const { showError } = useToast();
  const [step, setStep] = useState<
    'menu' | 'before' | 'after' | 'split' | 'move' | 'splitScene' | 'history'
  >('menu');
  const { sceneId, index } = getLinePosition(content, line);
  const nextLine = findNextLineInScene(content, line);

  switch (step) {
    case 'before':
      return <InsertLineSheet {...props} position={{ sceneId, index }} />;
    case 'after':
      return (
        <InsertLineSheet {...props} position={{ sceneId, index: index + 1 }} />
      );
    case 'split':
      return <SplitLineSheet {...props} />;
    case 'move':
      return <MoveLineSheet {...props} />;
    case 'splitScene':
      return <SplitSceneSheet {...props} />;
    case 'history':
      return <LineHistorySheet {...props} />;
    case 'menu':
      return (
        <Sheet title="More edits" isPadded={false} onClose={onClose}>
          <RowGroup>
            <Row
              icon={ListStart}
              title="Add a line before"
              onPress={() => setStep('before')}
            />
            <Row
              icon={ListEnd}
              title="Add a line after"
              onPress={() => setStep('after')}
            />
            {listSplitOffsets(line.text).length > 0 && (
              <Row
                icon={Split}
                title="Split in two"
                onPress={() => setStep('split')}
              />
            )}
            {nextLine && (
              <Row
                icon={Merge}
                title="Join with the next line"
                subtitle={describeJoin(content, line, nextLine)}
                onPress={() => {
                  onClose();
                  editor
                    .apply('Lines joined', joinLines(line, nextLine))
                    .catch(showError);
                }}
              />
            )}
            <Row
              icon={MoveVertical}
              title="Move"
              onPress={() => setStep('move')}
            />
            {index > 0 && (
              <Row
                icon={BetweenHorizontalStart}
                title="Start a new scene here"
                onPress={() => setStep('splitScene')}
              />
            )}
            <Row
              icon={RotateCcw}
              title="Earlier versions"
              onPress={() => setStep('history')}
            />
          </RowGroup>
        </Sheet>
      );
  }
}
