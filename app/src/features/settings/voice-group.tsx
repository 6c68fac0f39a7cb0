import micIcon from '@iconify-icons/ic/round-mic-none';
import restoreIcon from '@iconify-icons/ic/round-restore';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { settingsText } from '@/locales/settings';
import { unlockText } from '@/locales/unlock';
import { useText } from '@/locales/use-text';
import { ActionRow } from '@/views/controls/action-row';
import { UnlockSheet } from '@/views/recordings/unlock-sheet';
import { SettingsGroup } from './settings-group';

export function VoiceGroup(): ReactNode {
  const { unlock, toasts } = useServices();
  const { isUnlocked, isBusy } = useStore(unlock.store);
  const { groups, unlockSummary, restoreSummary } = useText(settingsText);
  const text = useText(unlockText);
  const [isOffering, setOffering] = useState(false);
  const restore = async (): Promise<void> =>
    toasts.show({ text: text.outcomes[await unlock.restore()] });

  return (
    <>
      <SettingsGroup label={groups.voice}>
        {isUnlocked ? (
          <ActionRow glyph={micIcon} title={text.outcomes.purchased} />
        ) : (
          <ActionRow
            glyph={micIcon}
            title={text.title}
            summary={unlockSummary}
            onPress={() => setOffering(true)}
          />
        )}
        <ActionRow
          glyph={restoreIcon}
          title={text.restore}
          summary={restoreSummary}
          isBusy={isBusy}
          onPress={restore}
        />
      </SettingsGroup>
      {isOffering && <UnlockSheet onClose={() => setOffering(false)} />}
    </>
  );
}
