import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * Asks before a screen with unsaved input is removed: header, Android's back button or iOS's swipe.
 * While `isSubmitting`, the user cannot leave, and the submit handler navigates without a question.
 */
export function useDiscardGuard({
  dirty,
  isSubmitting,
}: {
  dirty: boolean;
  isSubmitting: boolean;
}): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(dirty && !isSubmitting, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isSubmitting });
    if (!isSubmitting || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [isSubmitting, navigation]);
}
