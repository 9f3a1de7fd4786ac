import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAdapters } from '../../context/AdaptersContext';

/** Opens the item of a tapped notification. Mount it after the navigator, which must be ready. */
export function ReminderTapHandler(): null {
  const navigation = useNavigation();
  const { reminders } = useAdapters();

  useEffect(
    () =>
      reminders.subscribeToTaps((itemId) =>
        navigation.navigate('Tabs', { screen: 'Agenda', params: { itemId } }, { pop: true }),
      ),
    [navigation, reminders],
  );
  return null;
}
