import type { ReactNode } from 'react';

import type { AsyncAction } from '@/hooks/useAsyncAction';

import { Button } from './Button';
import type { IconName } from './Icon';
import { ErrorNotice } from './Notice';

interface SubmitButtonProps {
  label: string;
  action: AsyncAction<[]>;
  icon?: IconName;
  disabled?: boolean;
}

/** A button that executes `action` and renders its pending and error states. */
export function SubmitButton({ action, ...props }: SubmitButtonProps): ReactNode {
  return (
    <>
      <ErrorNotice error={action.error} />
      <Button isPending={action.isPending} onPress={action.execute} {...props} />
    </>
  );
}
