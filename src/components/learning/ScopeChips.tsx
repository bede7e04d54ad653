import truncate from 'lodash/truncate';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { useState, type ReactElement } from 'react';
import { useIsCompact } from '../../hooks/useIsCompact';
import { findNextOwnScene } from '../../rehearsal/runningOrder';
import type { Part } from '../../services/learning/part';
import {
  describeScope,
  filterWeakLineIds,
  type LineChoice,
} from '../../services/learning/scopes';
import { LineRangeSheet } from '../practice/LineRangeSheet';
import { ScenePickerSheet } from '../script/ScenePickerSheet';
import { Chip, ChipGroup, MenuSheet } from '../ui';

interface ScopeChipsProps extends LineChoice {
  part: Part;
  scopeLineIds: readonly string[];
  /** A range is chosen within this line's scene, unless `scope` names a scene. */
  currentLineId?: string;
  onChange(choice: Partial<LineChoice>): void;
}

/** Chooses the lines to work on: a scope, and whether only its weak lines. */
export function ScopeChips({
  part,
  scope,
  isWeakOnly,
  scopeLineIds,
  currentLineId = scopeLineIds[0] ?? '',
  onChange,
}: ScopeChipsProps): ReactElement {
  const { content, role } = part;
  const [sheet, setSheet] = useState<'menu' | 'scenes' | 'range' | null>(null);
  const sheetProps = { content, role, onClose: () => setSheet(null) };
  const label = describeScope(content, scope);
  // Keeps both chips on one row, which leaves a small screen to the line.
  const isCompact = useIsCompact();
  const weakCount = filterWeakLineIds(part, scopeLineIds).length;
  const weakLabel = `Weak lines only · ${weakCount}`;
  const sceneId =
    scope.kind === 'scene'
      ? scope.sceneId
      : (content.linesById.get(currentLineId)?.sceneId ??
        findNextOwnScene(content, role.characterIds, undefined)?.id);
  return (
    <>
      <ChipGroup>
        <Chip
          icon={ListFilter}
          label={truncate(label, {
            length: isCompact ? 14 : 20,
            omission: '…',
          })}
          accessibilityLabel={`Choose lines, now ${label}`}
          onPress={() => setSheet('menu')}
        />
        <Chip
          label={isCompact ? `Weak · ${weakCount}` : weakLabel}
          accessibilityLabel={weakLabel}
          isSelected={isWeakOnly}
          onPress={() => onChange({ isWeakOnly: !isWeakOnly })}
        />
      </ChipGroup>
      {sheet === 'menu' && (
        <MenuSheet
          title="Which lines?"
          onClose={sheetProps.onClose}
          items={[
            {
              title: 'A scene',
              icon: Clapperboard,
              onPress: () => setSheet('scenes'),
            },
            {
              title: 'A range of lines',
              icon: Rows3,
              onPress: () => setSheet('range'),
            },
            {
              title: 'Today’s lines',
              subtitle: 'New lines and reviews from your plan',
              icon: CalendarCheck,
              onPress: () => onChange({ scope: { kind: 'today' } }),
            },
            {
              title: 'Whole script',
              icon: BookOpen,
              onPress: () => onChange({ scope: { kind: 'script' } }),
            },
          ]}
        />
      )}
      {sheet === 'scenes' && (
        <ScenePickerSheet
          {...sheetProps}
          sceneId={sceneId}
          onSelect={id => onChange({ scope: { kind: 'scene', sceneId: id } })}
        />
      )}
      {sheet === 'range' && sceneId !== undefined && (
        <LineRangeSheet
          {...sheetProps}
          sceneId={sceneId}
          onSelect={range => onChange({ scope: { kind: 'scene', ...range } })}
        />
      )}
    </>
  );
}
