import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRemindersStore } from '../stores/remindersStore';

/** Opens the companion with the draft of a pressed reminder. Call it from the screen that holds the tabs. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const draft = useRemindersStore((state) => state.pendingDraft);

  useEffect(() => {
    if (draft !== null) {
      useRemindersStore.setState({ pendingDraft: null });
      navigation.navigate('Tabs', { screen: 'Companion', params: { draft } }, { pop: true });
    }
  }, [draft, navigation]);
}
