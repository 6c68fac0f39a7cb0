import clearIcon from '@iconify-icons/ic/round-close';
import searchIcon from '@iconify-icons/ic/round-search';
import { MAX_QUERY_LENGTH } from '@greek-radio/domain/matching/words';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { searchText } from '@/locales/search';
import { useText } from '@/locales/use-text';
import { FONT } from '@/theme/fonts';
import { SCREEN_MARGIN, TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from './icon';
import { IconButton } from './icon-button';

interface Props {
  /** Shown while the field is empty, and read by screen readers. */
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: Props): ReactNode {
  const { colors } = useAppTheme();
  const text = useText(searchText);
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setFocused] = useState(false);
  const clear = (): void => {
    onChange('');
    input.current?.focus();
  };

  return (
    <View style={[styles.field, { borderColor: isFocused ? colors.primary : colors.outline }]}>
      <Icon glyph={searchIcon} color={isFocused ? colors.primary : undefined} />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        // Greeklish would be "corrected" into English.
        autoCorrect={false}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
        style={[styles.input, { color: colors.onSurface }]}
      />
      {value !== '' && <IconButton glyph={clearIcon} label={text.clear} onPress={clear} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 12,
    paddingLeft: 12,
    borderWidth: 1,
    borderRadius: 12,
  },
  // The border shows the focus, in place of a browser's own ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: 12,
    fontFamily: FONT.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
