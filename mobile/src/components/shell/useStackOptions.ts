import { usePalette } from '@/theme/palette';

interface StackOptions {
  headerShown: false;
  contentStyle: { backgroundColor: string };
}

export function useStackOptions(): StackOptions {
  return { headerShown: false, contentStyle: { backgroundColor: usePalette().page } };
}
