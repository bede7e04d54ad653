import { useEffect } from 'react';
import { create } from 'zustand';

const useSuppressionCount = create<number>(() => 0);

/** While `isActive`, an incoming call neither shows nor vibrates, so it cannot spoil a recording. */
export function useSuppressCalls(isActive: boolean): void {
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    useSuppressionCount.setState(count => count + 1);
    return () => useSuppressionCount.setState(count => count - 1);
  }, [isActive]);
}

export function useAreCallsSuppressed(): boolean {
  return useSuppressionCount() > 0;
}
