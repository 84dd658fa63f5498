import { Image, type ImageProps } from 'expo-image';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '@/hooks/useAccount';

const RETRY_DELAY_MS = 10_000;

interface ApiImageProps extends Omit<ImageProps, 'source' | 'style' | 'onError'> {
  path: string;
  /** A local copy that is used instead of requesting `path`. */
  localUri?: string;
  onError?: () => void;
}

/** An authenticated image that fills its parent. A failed load is retried, sooner on reconnect. */
export function ApiImage({ path, localUri, onError, ...props }: ApiImageProps): ReactNode {
  const { getRemoteFile, onlineStore } = useAccount();
  const source = useMemo(
    () => (localUri ? { uri: localUri } : getRemoteFile(path)),
    [localUri, getRemoteFile, path],
  );
  const [failedUri, setFailedUri] = useState<string | null>(null);

  useEffect(() => {
    if (!failedUri) return;
    const retryLoad = (): void => setFailedUri(null);
    const timer = setTimeout(retryLoad, RETRY_DELAY_MS);
    const unsubscribe = onlineStore.subscribe((isOnline) => isOnline && retryLoad());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [failedUri, onlineStore]);

  function handleError(): void {
    setFailedUri(source.uri);
    onError?.();
  }

  if (failedUri === source.uri) return null;
  return (
    <Image
      source={source}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      cachePolicy={localUri ? 'memory' : 'memory-disk'}
      onError={handleError}
      {...props}
    />
  );
}
