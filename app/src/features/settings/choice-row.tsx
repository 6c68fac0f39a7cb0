import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { SETTING_CHOICES } from '@/core/settings/settings';
import { useServices } from '@/core/use-services';
import { settingsText } from '@/locales/settings';
import { useText } from '@/locales/use-text';
import { useAppTheme } from '@/theme/theme';
import { ActionRow } from '@/views/controls/action-row';
import type { Glyph } from '@/views/controls/icon';
import { Sheet } from '@/views/controls/sheet';
import { RadioGroup } from '@/views/controls/radio-group';

interface Props {
  name: 'quality' | 'theme' | 'language';
  glyph: Glyph;
  help?: string;
}

/** Shows a setting's value, and its choices in a sheet. */
export function ChoiceRow({ name, glyph, help }: Props): ReactNode {
  const { settings } = useServices();
  const { colors } = useAppTheme();
  const { names, choices } = useText(settingsText);
  const chosen = useStore(settings.store, (values) => values[name]);
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <ActionRow
        glyph={glyph}
        title={names[name]}
        summary={choices[chosen]}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={names[name]} onClose={() => setOpen(false)}>
          <View style={styles.content}>
            {help && (
              <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                {help}
              </Text>
            )}
            <RadioGroup
              label={names[name]}
              choices={SETTING_CHOICES[name]}
              names={choices}
              chosen={chosen}
              onChoose={(choice) => {
                setOpen(false);
                settings.set(name, choice);
              }}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 20, gap: 8 } });
