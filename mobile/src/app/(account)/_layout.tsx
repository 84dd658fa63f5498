import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { NoteConflictSheet } from '@/components/notes/NoteConflictSheet';
import { useStackOptions } from '@/components/shell/useStackOptions';
import { AccountContext, useIsModerator, useProfile } from '@/hooks/useAccount';
import { useSession } from '@/hooks/useSession';

// The back-swipe gesture is disabled because it conflicts with panning the map.
const VIEWER_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;
// iOS 26 extends the back swipe to the whole screen, where it conflicts with paging the maps.
const DETAIL_OPTIONS = { fullScreenGestureEnabled: false };

function AccountStack(): ReactNode {
  const hasPro = useProfile().hasPro === true;
  const isModerator = useIsModerator();

  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={hasPro}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        <Stack.Screen name="property/[id]/index" options={DETAIL_OPTIONS} />
        <Stack.Screen name="property/[id]/map" options={VIEWER_OPTIONS} />
        <Stack.Screen name="property/[id]/note" />
        <Stack.Screen name="property/[id]/survey" />
        <Stack.Screen name="resident-map" options={VIEWER_OPTIONS} />
        <Stack.Screen name="upload" />
        <Stack.Screen name="uploads/index" />
        <Stack.Screen name="uploads/[id]" options={VIEWER_OPTIONS} />
        <Stack.Protected guard={isModerator}>
          <Stack.Screen name="moderation/index" />
          <Stack.Screen name="moderation/[id]" />
          <Stack.Screen name="moderation/hidden" />
          <Stack.Screen name="property/[id]/edit" />
          <Stack.Screen name="property/[id]/pins" options={VIEWER_OPTIONS} />
        </Stack.Protected>
      </Stack.Protected>
      <Stack.Protected guard={!hasPro}>
        <Stack.Screen name="pro" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Screen name="support" />
    </Stack>
  );
}

export default function AccountLayout(): ReactNode {
  const { account } = useSession();
  if (!account) return null;

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <AccountStack />
        <NoteConflictSheet />
      </QueryClientProvider>
    </AccountContext>
  );
}
