import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import { useMemo } from 'react';
import { defineTakes, isDiscarded } from '../../services/tape/takes';
import type { Take } from '../../types/take';
import { useCollection } from '../useCollection';
import { useSession } from '../useServices';

interface Takes {
  isLoaded: boolean;
  takes: readonly Take[];
  discardedTakes: readonly Take[];
}

/** The account's takes and slates, newest first: of one script, or of all. */
export function useTakes(scriptId?: string): Takes {
  const { isLoaded, records } = useCollection(defineTakes(useSession().userId));
  return useMemo(() => {
    const matches = records.filter(
      take => scriptId === undefined || take.scriptId === scriptId,
    );
    const [discardedTakes, takes] = partition(
      orderBy(matches, 'createdAt', 'desc'),
      isDiscarded,
    );
    return { isLoaded, takes, discardedTakes };
  }, [isLoaded, records, scriptId]);
}

/** Keyed by script id. */
export function useTakeCounts(): Readonly<Record<string, number>> {
  const { takes } = useTakes();
  return useMemo(() => countBy(takes, 'scriptId'), [takes]);
}
