import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';
import { AppText } from './AppText';

export function GroupTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="overline"
      tone="quiet"
      style={styles.title}
    >
      {children}
    </AppText>
  );
}

interface GroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One slice of a group's card, for rows that a virtualized list renders. */
export function GroupItem({
  isFirst,
  isLast,
  children,
}: GroupItemProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        { backgroundColor: palette.card, borderColor: palette.hairline },
        isFirst ? styles.first : styles.divided,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function RowGroup({
  title,
  footnote,
  children,
}: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && <GroupTitle>{title}</GroupTitle>}
      {rows.map((row, index) => (
        <GroupItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </GroupItem>
      ))}
      {footnote !== undefined && (
        <AppText variant="caption" tone="quiet" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: space.sm },
  footnote: { paddingTop: space.sm },
  first: { borderTopLeftRadius: corner.md, borderTopRightRadius: corner.md },
  last: {
    borderBottomLeftRadius: corner.md,
    borderBottomRightRadius: corner.md,
  },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
});
