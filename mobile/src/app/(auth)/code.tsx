import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { CodeStep } from '@/components/auth/CodeStep';
import { useSession } from '@/hooks/useSession';

export default function CodeRoute(): ReactNode {
  // Read once: a successful sign-in clears `codeRecipient` while this screen is still mounted.
  const [address] = useState(useSession().codeRecipient);
  return address ? <CodeStep address={address} /> : <Redirect href="/welcome" />;
}
