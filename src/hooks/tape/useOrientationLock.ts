import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** Lets the screen turn, except while `isLocked`: a video has one orientation. */
export function useOrientationLock(isLocked: boolean): { isPortrait: boolean } {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const isWindowPortrait = height >= width;
  const [isPortrait, setIsPortrait] = useState(isWindowPortrait);
  if (!isLocked && isPortrait !== isWindowPortrait) {
    setIsPortrait(isWindowPortrait);
  }
  useEffect(() => {
    const lockedOrientation = isPortrait ? 'portrait' : 'landscape';
    navigation.setOptions({
      orientation: isLocked ? lockedOrientation : 'all',
    });
  }, [navigation, isLocked, isPortrait]);
  return { isPortrait };
}
