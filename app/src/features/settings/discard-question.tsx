import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { stationRequestText } from '@/locales/station-request';
import { useText } from '@/locales/use-text';
import { ConfirmDialog } from '@/views/controls/confirm-dialog';

interface Props {
  hasChanges: boolean;
  /** Must make `hasChanges` false. */
  onDiscard(): void;
}

/** Asks before the screen is left, by any way back, with something typed. */
export function DiscardQuestion({ hasChanges, onDiscard }: Props): ReactNode {
  const text = useText(stationRequestText);
  const [leaving, setLeaving] = useState<{ repeat(): void }>();
  usePreventRemove(hasChanges, setLeaving);
  if (!leaving) return null;
  return (
    <ConfirmDialog
      title={text.discardQuestion}
      message={text.discardWarning}
      confirmLabel={text.discard}
      cancelLabel={text.keepEditing}
      onCancel={() => setLeaving(undefined)}
      onConfirm={() => {
        setLeaving(undefined);
        onDiscard();
        leaving.repeat();
      }}
    />
  );
}
