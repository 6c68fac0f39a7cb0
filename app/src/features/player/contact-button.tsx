import type { Station } from '@greek-radio/domain/models/station';
import callIcon from '@iconify-icons/ic/outline-call';
import contactIcon from '@iconify-icons/ic/outline-contact-mail';
import mailIcon from '@iconify-icons/ic/outline-mail';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { logFailure, logged } from '@/core/platform/event-log';
import { composeMail } from '@/core/platform/mail/compose-mail';
import { useServices } from '@/core/use-services';
import { contactText } from '@/locales/contact';
import { useText } from '@/locales/use-text';
import { ActionRow } from '@/views/controls/action-row';
import { IconButton } from '@/views/controls/icon-button';
import { Sheet } from '@/views/controls/sheet';
import { phoneLink } from './phone-link';

/** Opens the contact sheet. A station with no details has no button. */
export function ContactButton({ station }: { station: Station }): ReactNode {
  const { toasts } = useServices();
  const text = useText(contactText);
  const [isOpen, setOpen] = useState(false);
  const { name, producerEmail, producerPhone = '' } = station;
  const address = producerEmail ?? station.stationEmail;
  const link = phoneLink(producerPhone);
  if (!address && !link) return null;

  const mail = async (to: string): Promise<void> => {
    setOpen(false);
    const draft = { to, subject: text.subject(name), body: '' };
    const outcome = await composeMail(draft).catch(logged('Opening a mail to the producer'));
    if (outcome !== 'opened') toasts.show({ text: text.mailFailed(to) });
  };
  const call = async (url: string): Promise<void> => {
    setOpen(false);
    await Linking.openURL(url).catch((error: unknown) => {
      logFailure('Calling the producer', error);
      toasts.show({ text: text.callFailed(producerPhone) });
    });
  };

  return (
    <>
      <IconButton glyph={contactIcon} label={text.contact} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={text.contact} onClose={() => setOpen(false)}>
          {address && (
            <ActionRow
              glyph={mailIcon}
              title={producerEmail ? text.mailProducer : text.mailStation}
              summary={address}
              onPress={() => mail(address)}
            />
          )}
          {link && (
            <ActionRow
              glyph={callIcon}
              title={text.callProducer}
              summary={producerPhone}
              onPress={() => call(link)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
