import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getErrorMessage } from '@/lib/api/failures';
import { usePalette } from '@/theme/palette';
import { TONES, type Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  icon: IconName;
  message: string;
}

export function Notice({ tone, icon, message, children }: NoticeProps): ReactNode {
  const { foreground, background } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      className="gap-2 rounded-control px-3.5 py-3"
      style={{ backgroundColor: usePalette()[background] }}
    >
      <View role="alert" aria-live="polite" className="flex-row items-center gap-2.5">
        <Icon name={icon} color={foreground} />
        <Text variant="label" color={foreground} className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return error ? (
    <Notice tone="danger" icon="alert-circle" message={getErrorMessage(error)} />
  ) : null;
}
