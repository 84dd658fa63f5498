import { parseInput } from '@whichdoor/core/api/errors';
import { rejectionSchema } from '@whichdoor/core/api/uploads';
import { useState, type ReactNode } from 'react';

import { ChipButton, ChipRow, ConfirmSheet, TextField } from '@/components/ui';

const PRESET_REASONS = [
  'Too blurry to read',
  'Part is cut off',
  'Not a site map',
  'Wrong property',
  'We have a better one',
];

interface RejectSheetProps {
  onReject: (reason: string) => Promise<void>;
  onClose: () => void;
}

export function RejectSheet({ onReject, onClose }: RejectSheetProps): ReactNode {
  const [reason, setReason] = useState('');

  return (
    <ConfirmSheet
      title="Why reject it?"
      message="The driver will see your reason."
      confirmLabel="Reject upload"
      onConfirm={() => onReject(parseInput(rejectionSchema, { reason }).reason)}
      onClose={onClose}
    >
      <ChipRow>
        {PRESET_REASONS.map((preset) => (
          <ChipButton
            key={preset}
            label={preset}
            isActive={preset === reason}
            onPress={() => setReason(preset)}
          />
        ))}
      </ChipRow>
      <TextField
        label="Reason"
        placeholder="Pick one above, or type your own"
        value={reason}
        onChangeText={setReason}
      />
    </ConfirmSheet>
  );
}
