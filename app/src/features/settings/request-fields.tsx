import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';
import { Text } from 'react-native-paper';
import { stationRequestText } from '@/locales/station-request';
import { useText } from '@/locales/use-text';
import { useAppTheme } from '@/theme/theme';
import { RadioGroup } from '@/views/controls/radio-group';
import { TextField } from '@/views/controls/text-field';
import { REQUEST_TYPES, type StationRequest } from './station-request';

interface FieldProps {
  control: Control<StationRequest>;
}

interface TypedFieldProps extends FieldProps, TextInputProps {
  name: Exclude<keyof StationRequest, 'requestType'>;
}

export function TypedField({ control, name, ...input }: TypedFieldProps): ReactNode {
  const { labels, errors } = useText(stationRequestText);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control, name });
  return (
    <TextField
      {...input}
      ref={ref}
      label={labels[name]}
      error={invalid ? errors[name] : undefined}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      autoCorrect={false}
    />
  );
}

export function RequestTypeField({ control }: FieldProps): ReactNode {
  const { colors } = useAppTheme();
  const { labels, errors, requestTypes } = useText(stationRequestText);
  const { field, fieldState } = useController({ control, name: 'requestType' });
  return (
    <View>
      <Text aria-hidden variant="labelLarge" style={{ color: colors.onSurfaceVariant }}>
        {labels.requestType}
      </Text>
      <RadioGroup
        label={labels.requestType}
        choices={REQUEST_TYPES}
        names={requestTypes}
        chosen={field.value}
        onChoose={field.onChange}
      />
      {fieldState.invalid && (
        <Text variant="bodyMedium" role="alert" aria-live="polite" style={{ color: colors.error }}>
          {errors.requestType}
        </Text>
      )}
    </View>
  );
}
