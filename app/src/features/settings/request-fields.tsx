import type { PropsWithChildren, ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from 'react-native-paper';
import { stationRequestText } from '@/locales/station-request';
import { useText } from '@/locales/use-text';
import { FONT } from '@/theme/fonts';
import { useAppTheme } from '@/theme/theme';
import { RadioGroup } from '@/views/radio-group';
import { REQUEST_TYPES, type StationRequest } from './station-request';

interface FieldProps {
  control: Control<StationRequest>;
}

interface TextFieldProps extends FieldProps, TextInputProps {
  name: Exclude<keyof StationRequest, 'requestType'>;
}

export function TextField({ control, name, ...input }: TextFieldProps): ReactNode {
  const { colors, dark } = useAppTheme();
  const { labels } = useText(stationRequestText);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control, name });
  return (
    <Labelled name={name} isInvalid={invalid}>
      <TextInput
        ref={ref}
        aria-label={labels[name]}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        autoCorrect={false}
        disableFullscreenUI
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.onSurfaceVariant}
        style={[
          styles.input,
          { color: colors.onSurface, borderColor: invalid ? colors.error : colors.outline },
        ]}
        {...input}
      />
    </Labelled>
  );
}

export function RequestTypeField({ control }: FieldProps): ReactNode {
  const { labels, requestTypes } = useText(stationRequestText);
  const { field, fieldState } = useController({ control, name: 'requestType' });
  return (
    <Labelled name="requestType" isInvalid={fieldState.invalid}>
      <RadioGroup
        label={labels.requestType}
        choices={REQUEST_TYPES}
        names={requestTypes}
        chosen={field.value}
        onChoose={field.onChange}
      />
    </Labelled>
  );
}

/** The error sits under the label, where an open keyboard can't cover it. */
function Labelled(
  props: PropsWithChildren<{ name: keyof StationRequest; isInvalid: boolean }>,
): ReactNode {
  const { name, isInvalid, children } = props;
  const { colors } = useAppTheme();
  const { labels, errors } = useText(stationRequestText);
  return (
    <View style={styles.field}>
      <Text variant="titleSmall">{labels[name]}</Text>
      {isInvalid && (
        <Text variant="bodyMedium" role="alert" aria-live="polite" style={{ color: colors.error }}>
          {errors[name]}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 56,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: 4,
    fontFamily: FONT.regular,
    fontSize: 16,
  },
});
