import diagnosticsIcon from '@iconify-icons/ic/outline-bug-report';
import qualityIcon from '@iconify-icons/ic/outline-high-quality';
import themeIcon from '@iconify-icons/ic/outline-palette';
import radioIcon from '@iconify-icons/ic/outline-radio';
import usageIcon from '@iconify-icons/ic/round-data-usage';
import languageIcon from '@iconify-icons/ic/round-language';
import refreshIcon from '@iconify-icons/ic/round-refresh';
import cellularIcon from '@iconify-icons/ic/round-signal-cellular-alt';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { diagnosticsReport } from '@/core/platform/diagnostics';
import { useServices } from '@/core/use-services';
import { commonText } from '@/locales/common';
import { diagnosticsText } from '@/locales/diagnostics';
import { settingsText } from '@/locales/settings';
import { stationRequestText } from '@/locales/station-request';
import { usageText } from '@/locales/usage';
import { useText } from '@/locales/use-text';
import { READING_COLUMN } from '@/theme/sizes';
import { ActionRow } from '@/views/controls/action-row';
import { Screen } from '@/views/frame/screen';
import { useShareText } from '@/views/frame/use-share-text';
import { ChoiceRow } from './choice-row';
import { SettingsGroup } from './settings-group';
import { VoiceGroup } from './voice-group';

export function SettingsScreen(): ReactNode {
  const { settings } = useServices();
  const text = useText(settingsText);
  const isWarningOn = useStore(settings.store, (values) => values.mobileDataWarning);

  return (
    <Screen kind="page-with-player" title={useText(commonText).settings}>
      <ScrollView contentContainerStyle={styles.page}>
        <SettingsGroup label={text.groups.listening}>
          <ChoiceRow name="quality" glyph={qualityIcon} help={text.qualityHelp} />
          <ActionRow
            glyph={cellularIcon}
            title={text.warning}
            summary={text.warningSummary}
            isOn={isWarningOn}
            onPress={() => settings.set('mobileDataWarning', !isWarningOn)}
          />
          <ActionRow
            glyph={usageIcon}
            title={useText(usageText).title}
            summary={text.usageSummary}
            onPress={() => router.navigate('/data-usage')}
          />
        </SettingsGroup>
        <SettingsGroup label={text.groups.appearance}>
          <ChoiceRow name="theme" glyph={themeIcon} />
          <ChoiceRow name="language" glyph={languageIcon} />
        </SettingsGroup>
        <VoiceGroup />
        <SettingsGroup label={text.groups.stations}>
          <UpdateStationsRow />
          <ActionRow
            glyph={radioIcon}
            title={useText(stationRequestText).title}
            summary={text.requestSummary}
            onPress={() => router.navigate('/station-request')}
          />
        </SettingsGroup>
        <SettingsGroup label={text.groups.help}>
          <DiagnosticsRow />
        </SettingsGroup>
      </ScrollView>
    </Screen>
  );
}

function UpdateStationsRow(): ReactNode {
  const { catalogue, toasts } = useServices();
  const text = useText(settingsText);
  const { stationsFailed } = useText(commonText);
  const [isUpdating, setUpdating] = useState(false);
  const update = async (): Promise<void> => {
    setUpdating(true);
    toasts.show({ text: (await catalogue.refresh()) ? text.updated : stationsFailed });
    setUpdating(false);
  };
  return (
    <ActionRow
      glyph={refreshIcon}
      title={text.updateStations}
      summary={isUpdating ? text.updating : text.updateSummary}
      isBusy={isUpdating}
      onPress={update}
    />
  );
}

function DiagnosticsRow(): ReactNode {
  const text = useText(diagnosticsText);
  const share = useShareText();
  return (
    <ActionRow
      glyph={diagnosticsIcon}
      title={text.share}
      summary={text.summary}
      onPress={() => share(diagnosticsReport())}
    />
  );
}

const styles = StyleSheet.create({
  page: { ...READING_COLUMN, paddingBottom: 24 },
});
