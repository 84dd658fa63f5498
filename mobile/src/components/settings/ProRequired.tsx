import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button, EmptyState, ErrorNotice, Screen, Spinner } from '@/components/ui';
import { useAccount, useProfile } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { showToast } from '@/store/toast';
import { GUTTER } from '@/theme/tokens';

import { AccountCard } from './AccountCard';
import { AccountMenu } from './AccountMenu';
import { HelpMenu } from './HelpMenu';

const INACTIVE_TEXT = {
  title: 'This needs Whichdoor Pro',
  message:
    'Pro comes with buying the app in the App Store or Google Play. If you did, check again. If your company provides it, sign in with the address they gave us.',
};
const UNCHECKED_TEXT = {
  title: "Couldn't check your purchase",
  message: 'Whichdoor confirms it after you sign in. From then on, it opens with no signal.',
};

export function ProRequired(): ReactNode {
  const { profileSync, localData } = useAccount();
  const { hasPro } = useProfile();
  const { bottom } = useSafeAreaInsets();
  const entitlementError = useStore(profileSync.entitlementErrorStore);

  const checkEntitlement = useAsyncAction(async () => {
    await profileSync.requestRun();
    const isStillInactive =
      !localData.profile.get().hasPro && !profileSync.entitlementErrorStore.getState();
    if (isStillInactive) showToast({ message: 'Still no purchase found for this account.' });
  });

  if (hasPro === null && !entitlementError) {
    return (
      <Screen>
        <Spinner />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScrollView
        contentContainerStyle={{ gap: GUTTER, padding: GUTTER, paddingBottom: bottom + GUTTER }}
      >
        <EmptyState icon="key" {...(hasPro === null ? UNCHECKED_TEXT : INACTIVE_TEXT)}>
          <ErrorNotice error={entitlementError} />
          <Button
            icon="refresh"
            label="Check again"
            isPending={checkEntitlement.isPending}
            onPress={checkEntitlement.execute}
          />
        </EmptyState>
        <AccountCard />
        <HelpMenu />
        <AccountMenu />
      </ScrollView>
    </Screen>
  );
}
