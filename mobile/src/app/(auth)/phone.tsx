import { phoneSchema } from '@whichdoor/core/phone';
import type { ReactNode } from 'react';

import { AddressStep } from '@/components/auth/AddressStep';

const addressSchema = phoneSchema.transform((phone) => ({ phone }));

export default function PhoneRoute(): ReactNode {
  return (
    <AddressStep
      title="What's your number?"
      description="We'll text you a code. There's no password to remember."
      schema={addressSchema}
      inputProps={{ label: 'Phone number', inputMode: 'tel', autoComplete: 'tel' }}
    />
  );
}
