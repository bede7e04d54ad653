import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import Film from 'lucide-react-native/icons/film';
import type { ReactElement } from 'react';
import { formatCount, formatFileSize } from '../../constants/format';
import { useScripts } from '../../hooks/scripts/useScripts';
import { useTakes } from '../../hooks/tape/useTakes';
import { Row, RowGroup } from '../ui';

/** Lists deleted scripts too, so that their takes can still be reached. */
export function TakesByScript({
  onOpenTakes,
}: {
  onOpenTakes(scriptId: string): void;
}): ReactElement | null {
  const { scripts, hasSynced } = useScripts();
  const { takes, discardedTakes } = useTakes();
  const groups = Object.entries(
    groupBy([...takes, ...discardedTakes], 'scriptId'),
  );
  if (groups.length === 0) {
    return null;
  }
  return (
    <RowGroup title="Takes by script">
      {groups.map(([scriptId, group]) => {
        const script = scripts.find(({ id }) => id === scriptId);
        return (
          <Row
            key={scriptId}
            icon={Film}
            title={script?.title ?? group[0]?.scriptTitle ?? ''}
            subtitle={compact([
              formatCount(group.length, 'take'),
              formatFileSize(sumBy(group, 'sizeBytes')),
              !script && hasSynced && 'no longer in your library',
            ]).join(' · ')}
            hasChevron
            onPress={() => onOpenTakes(scriptId)}
          />
        );
      })}
    </RowGroup>
  );
}
