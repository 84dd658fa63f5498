import { emailSchema } from '@whichdoor/core/api/auth';
import type { ReactNode } from 'react';

import { AddressStep } from '@/components/auth/AddressStep';

const addressSchema = emailSchema.transform((email) => ({ email }));

export default function EmailRoute(): ReactNode {
  return (
    <AddressStep
      title="What's your email?"
      description="We'll send you a code. There's no password to remember."
      schema={addressSchema}
      inputProps={{ label: 'Email', inputMode: 'email', autoComplete: 'email' }}
    />
  );
}
