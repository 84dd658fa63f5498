import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WelcomeIllustration } from '@/components/auth/WelcomeIllustration';
import { Wordmark } from '@/components/auth/Wordmark';
import { Button, Notice, Text, TextButton } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { useSystemApps } from '@/hooks/useSystemApps';
import { usePublicConfig } from '@/lib/api/config';

export default function WelcomeRoute(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { hasExpired } = useSession();
  const { openWebPage } = useSystemApps();
  const hasPhoneSignIn = usePublicConfig()?.signInMethods.includes('phone');

  return (
    <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}>
      <WelcomeIllustration />
      <View className="w-full max-w-content gap-3 self-center px-gutter pb-4 pt-2">
        <Wordmark />
        <Text role="heading" variant="hero">
          Find the right door{'\n'}the first time
        </Text>
        <Text color="muted" className="mb-3">
          Site maps of apartment communities, made for drivers.
        </Text>
        {hasExpired && (
          <Notice
            tone="warning"
            icon="time-outline"
            message="You were signed out. Sign in again, and anything unsent will go out."
          />
        )}
        <Button icon="mail" label="Continue with email" onPress={() => router.push('/email')} />
        {hasPhoneSignIn && (
          <Button
            variant="secondary"
            icon="call"
            label="Continue with phone"
            onPress={() => router.push('/phone')}
          />
        )}
        <TextButton
          role="link"
          label="See which properties are covered"
          onPress={() => openWebPage('/coverage')}
        />
      </View>
    </ScrollView>
  );
}
