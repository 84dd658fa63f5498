import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SupportForm } from '@/components/support/SupportForm';

export default function SupportRoute(): ReactNode {
  const { subject = '', message = '' } = useLocalSearchParams<{
    subject?: string;
    message?: string;
  }>();
  return <SupportForm defaultValues={{ subject, message }} />;
}
