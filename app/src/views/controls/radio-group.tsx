import checkedIcon from '@iconify-icons/ic/round-radio-button-checked';
import uncheckedIcon from '@iconify-icons/ic/round-radio-button-unchecked';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from './icon';

interface Props<Choice extends string> {
  label: string;
  choices: readonly Choice[];
  names: Record<Choice, string>;
  chosen?: Choice;
  onChoose(choice: Choice): void;
}

/** Paper's radio items hold a second radio each, and don't tell a browser which one is chosen. */
export function RadioGroup<Choice extends string>(props: Props<Choice>): ReactNode {
  const { label, choices, names, chosen, onChoose } = props;
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <TouchableRipple
          key={choice}
          role="radio"
          aria-checked={choice === chosen}
          onPress={() => onChoose(choice)}
          style={styles.choice}
        >
          <>
            <Icon
              glyph={choice === chosen ? checkedIcon : uncheckedIcon}
              color={choice === chosen ? colors.primary : undefined}
            />
            <Text variant="bodyLarge" style={styles.name}>
              {names[choice]}
            </Text>
          </>
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingVertical: 12,
  },
  name: { flex: 1 },
});
