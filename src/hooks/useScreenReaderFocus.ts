import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, Platform, type Text } from 'react-native';

import { ANIMATION_DURATION_MS } from '../config/tokens';

const IS_PHONE = Platform.OS === 'ios' || Platform.OS === 'android';

/** Moves VoiceOver or TalkBack to the referenced text once its entering animation has ended. */
export function useScreenReaderFocus(): RefObject<Text | null> {
  const textRef = useRef<Text>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (IS_PHONE && textRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
      }
    }, ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return textRef;
}
