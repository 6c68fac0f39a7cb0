import { logFailure } from '@/core/platform/event-log';
import { shareText } from '@/core/platform/share/share-text';
import { useServices } from '@/core/use-services';
import { contactText } from '@/locales/contact';
import { useText } from '@/locales/use-text';

/** Shares text, and says so when it was copied instead or could not be shared. */
export function useShareText(): (message: string) => void {
  const { toasts } = useServices();
  const text = useText(contactText);
  return (message) =>
    void shareText(message).then(
      (outcome) => outcome === 'copied' && toasts.show({ text: text.copied }),
      (error: unknown) => {
        logFailure('Sharing text', error);
        toasts.show({ text: text.shareFailed });
      },
    );
}
