import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { recordingsText } from '@/locales/recordings';
import { useText } from '@/locales/use-text';
import { ConfirmDialog } from '@/views/controls/confirm-dialog';

/** The recording guard's question, over whatever screen asked it. */
export function RecordingQuestion(): ReactNode {
  const { recordingGuard } = useServices();
  const { isAsking } = useStore(recordingGuard.store);
  const text = useText(recordingsText);
  if (!isAsking) return null;
  return (
    <ConfirmDialog
      title={text.endQuestion}
      message={text.endWarning}
      confirmLabel={text.stopAndSave}
      cancelLabel={text.keepRecording}
      onConfirm={() => recordingGuard.endRecording()}
      onCancel={() => recordingGuard.keepRecording()}
    />
  );
}
