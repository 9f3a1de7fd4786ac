import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes the screen once `isDone` is true. It waits for focus, as `goBack` closes the top screen. */
export function useCloseWhenDone(isDone: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isDone && isFocused) {
      navigation.goBack();
    }
  }, [isDone, isFocused, navigation]);
}
