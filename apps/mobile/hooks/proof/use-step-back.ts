import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { goBack } from '@/lib/navigation';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/**
 * While there is an earlier step, Android's Back and the iOS swipe go to it instead of leaving the
 * screen. Returns what the header's back button does.
 */
export function useStepBack(toEarlierStep: (() => void) | undefined): () => void {
  const navigation = useNavigation();
  usePreventRemove(Boolean(toEarlierStep), ({ data: { action } }) =>
    BACK_ACTIONS.includes(action.type) ? toEarlierStep?.() : navigation.dispatch(action)
  );
  return toEarlierStep ?? goBack;
}
