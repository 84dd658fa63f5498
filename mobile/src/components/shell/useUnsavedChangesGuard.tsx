import { useNavigation, type Href } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '@/components/ui';
import { goBack } from '@/lib/navigation';

interface UnsavedChangesGuard {
  /** The caller must render this element. */
  discardSheet: ReactNode;
  exitWithoutPrompt(fallbackHref: Href): void;
}

/** Intercepts every way of leaving the screen while `isDirty`, including the system back gesture. */
export function useUnsavedChangesGuard(
  isDirty: boolean,
  onDiscard?: () => Promise<void>,
): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isExitAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isExitAllowedRef.current) return navigation.dispatch(data.action);
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  async function discardChanges(action: NavigationAction): Promise<void> {
    await onDiscard?.();
    navigation.dispatch(action);
  }

  return {
    discardSheet: blockedAction && (
      <ConfirmSheet
        title="Discard your changes?"
        message="They haven't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => discardChanges(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
    exitWithoutPrompt(fallbackHref) {
      isExitAllowedRef.current = true;
      goBack(fallbackHref);
    },
  };
}
