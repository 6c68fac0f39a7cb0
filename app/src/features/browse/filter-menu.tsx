import openIcon from '@iconify-icons/ic/round-arrow-drop-down';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';
import { RadioGroup } from '@/views/controls/radio-group';
import { Sheet } from '@/views/controls/sheet';

const ALL = '*';

interface Props {
  title: string;
  /** Names the choice that turns the filter off. */
  allLabel: string;
  choices: readonly string[];
  /** Narrower kinds of the last choice, which are listed under it. */
  kindsOfLast?: readonly string[];
  labelOf(choice: string): string;
  chosen: string | undefined;
  onChoose(choice: string | undefined): void;
}

/** A chip that shows a filter's value, and opens its choices in a sheet. */
export function FilterMenu(props: Props): ReactNode {
  const { title, allLabel, choices, kindsOfLast = [], labelOf, chosen, onChoose } = props;
  const { colors } = useAppTheme();
  const [isOpen, setOpen] = useState(false);
  const names = Object.fromEntries([
    [ALL, allLabel] as const,
    ...[...choices, ...kindsOfLast].map((id) => [id, labelOf(id)] as const),
  ]);
  const label = chosen === undefined ? allLabel : labelOf(chosen);
  const chipColours =
    chosen === undefined
      ? { borderColor: colors.outline }
      : { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer };
  const choose = (choice: string): void => {
    setOpen(false);
    if (choice !== (chosen ?? ALL)) onChoose(choice === ALL ? undefined : choice);
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}: ${label}`}
        aria-expanded={isOpen}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <View style={[styles.chip, chipColours]}>
          <Text variant="labelLarge" numberOfLines={1} style={styles.chipLabel}>
            {label}
          </Text>
          <Icon glyph={openIcon} />
        </View>
      </Pressable>
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <View style={styles.choices}>
            <RadioGroup
              label={title}
              choices={[ALL, ...choices]}
              names={names}
              chosen={chosen ?? ALL}
              onChoose={choose}
            />
            {kindsOfLast.length > 0 && (
              <View style={styles.kinds}>
                <RadioGroup
                  label={labelOf(choices.at(-1) ?? ALL)}
                  choices={kindsOfLast}
                  names={names}
                  chosen={chosen}
                  onChoose={choose}
                />
              </View>
            )}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    paddingRight: 4,
    borderWidth: 1,
    borderRadius: 8,
  },
  // A Greek capital's accent hangs to its left, where it would be cut off.
  chipLabel: { flexShrink: 1, paddingLeft: 2 },
  choices: { paddingHorizontal: 20 },
  kinds: { paddingLeft: 40 },
});
