import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Drama from 'lucide-react-native/icons/drama';
import Focus from 'lucide-react-native/icons/focus';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CATEGORIES, getRoutineMinutes } from '../../constants/routines';
import { usePalette } from '../../theme/appearance';
import type { Routine, RoutineCategory } from '../../types/training';
import { Row, Touchable } from '../ui';

const CATEGORY_ICONS: Record<RoutineCategory, LucideIcon> = {
  voice: AudioLines,
  body: PersonStanding,
  emotion: Drama,
  focus: Focus,
};

interface RoutineRowProps {
  routine: Routine;
  isDone: boolean;
  onOpen(): void;
  onDoneChange(isDone: boolean): void;
}

export function RoutineRow({
  routine,
  isDone,
  onOpen,
  onDoneChange,
}: RoutineRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Row
      icon={CATEGORY_ICONS[routine.category]}
      title={routine.title}
      subtitle={`${CATEGORIES[routine.category].label} · ${getRoutineMinutes(routine)} min`}
      onPress={onOpen}
      trailing={
        <Touchable
          role="checkbox"
          aria-checked={isDone}
          aria-label={`${routine.title} done today`}
          onPress={() => onDoneChange(!isDone)}
          style={styles.tick}
        >
          {isDone ? (
            <CircleCheck size={24} color={palette.accent} />
          ) : (
            <Circle size={24} color={palette.quiet} />
          )}
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  tick: { alignItems: 'flex-end', justifyContent: 'center' },
});
