import type { Property } from '@whichdoor/core/api/properties';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet, ErrorNotice, MenuGroup, MenuRow } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { updateProperty } from '@/lib/api/moderation';

export function VisibilityMenu({ property: { id, status } }: { property: Property }): ReactNode {
  const account = useAccount();
  const [isConfirmingHide, setIsConfirmingHide] = useState(false);
  const unhideProperty = useAsyncAction(() => updateProperty(account, id, { status: 'active' }));

  return (
    <>
      <MenuGroup>
        {status === 'hidden' ? (
          <MenuRow
            icon="eye-outline"
            tone="success"
            title="Bring this property back"
            detail="It is hidden from drivers now"
            onPress={unhideProperty.execute}
          />
        ) : (
          <MenuRow
            icon="eye-off-outline"
            tone="danger"
            title="Hide this property"
            onPress={() => setIsConfirmingHide(true)}
          />
        )}
      </MenuGroup>
      <ErrorNotice error={unhideProperty.error} />
      {isConfirmingHide && (
        <ConfirmSheet
          title="Hide this property?"
          message="Drivers will no longer find it. You can bring it back from Hidden properties in Settings."
          confirmLabel="Hide it"
          onConfirm={() => updateProperty(account, id, { status: 'hidden' })}
          onClose={() => setIsConfirmingHide(false)}
        />
      )}
    </>
  );
}
