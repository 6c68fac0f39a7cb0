import clearIcon from '@iconify-icons/ic/round-close';
import searchIcon from '@iconify-icons/ic/round-search';
import { MAX_QUERY_LENGTH } from '@greek-radio/domain/matching/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { searchText } from '@/locales/search';
import { useText } from '@/locales/use-text';
import { SCREEN_MARGIN, TOUCH_TARGET } from '@/theme/sizes';
import { Icon } from './icon';
import { OUTLINED } from './text-field';

interface Props {
  /** Shown while the field is empty, and read by screen readers. */
  label: string;
  value: string;
  onChange(value: string): void;
}

/** Not Paper's search bar, whose clear button takes the focus even while it can't be seen. */
export function SearchField({ label, value, onChange }: Props): ReactNode {
  const text = useText(searchText);
  const magnifier = (
    <TextInput.Icon
      icon={() => <Icon glyph={searchIcon} />}
      aria-hidden
      tabIndex={-1}
      style={styles.icon}
    />
  );
  const clearButton = (
    <TextInput.Icon
      icon={() => <Icon glyph={clearIcon} />}
      accessibilityLabel={text.clear}
      onPress={() => onChange('')}
      style={styles.icon}
    />
  );

  return (
    <View style={styles.field}>
      <TextInput
        {...OUTLINED}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        // Greeklish would be "corrected" into English.
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
        left={magnifier}
        right={value !== '' && clearButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SCREEN_MARGIN, marginTop: 12 },
  icon: { margin: 0, width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2 },
});
