import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { getErrorMessage, UnreachableError } from '@/lib/api/failures';
import { usePalette } from '@/theme/palette';
import { SHADOWS } from '@/theme/tokens';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** In a shorter window the illustration would push the action button under the tab bar. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 650;

function Illustration({ icon }: { icon: IconName }): ReactNode {
  const palette = usePalette();
  const buildingProps = { rx: 6, fill: palette['accent-tint'] };

  return (
    <View aria-hidden className="mb-3 h-[120px] w-[200px] items-center justify-center">
      <Svg width={200} height={120} style={{ position: 'absolute' }}>
        <Path
          d="M8 84h40a16 16 0 0 0 16-16V52a16 16 0 0 1 16-16h112"
          fill="none"
          stroke={palette.border}
          strokeWidth={12}
          strokeLinecap="round"
        />
        <Rect x={8} y={38} width={40} height={30} {...buildingProps} />
        <Rect x={146} y={54} width={46} height={30} {...buildingProps} />
        <Rect x={112} y={0} width={50} height={22} {...buildingProps} />
        <Rect x={30} y={98} width={50} height={22} {...buildingProps} />
        <Circle cx={44} cy={18} r={9} fill={palette['success-tint']} />
        <Circle cx={152} cy={104} r={11} fill={palette['success-tint']} />
      </Svg>
      <View
        className="h-[72px] w-[72px] items-center justify-center rounded-full border border-border bg-card"
        style={SHADOWS.floating}
      >
        <Icon name={icon} size={32} color="accent" />
      </View>
    </View>
  );
}

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** `children` are the action buttons. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const { height } = useWindowDimensions();

  return (
    <View className="grow items-center justify-center gap-2 px-2 py-6">
      {height >= MIN_ILLUSTRATED_WINDOW_HEIGHT && <Illustration icon={icon} />}
      <Text role="heading" aria-live="polite" variant="section" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-80 text-center">
        {message}
      </Text>
      {children && <View className="mt-3 w-full max-w-80 gap-2.5">{children}</View>}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const isOffline = error instanceof UnreachableError;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? 'No connection' : "Couldn't load this"}
      message={getErrorMessage(error)}
    >
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
