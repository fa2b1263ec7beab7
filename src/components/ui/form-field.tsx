import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { countCharacters } from '@/lib/words';

import { Input, type InputProps } from './input';
import { Label } from './label';
import { Text } from './text';

const TEXT_AREA_HEIGHT = 84;

export function FieldError({ label, problem }: { label: string; problem: string | undefined }) {
  const { t } = useTranslation();
  const text = problem && t('common.fieldError', { label, problem });
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Text role="alert" className="font-medium text-sm text-danger-ink">
      {text}
    </Text>
  );
}

/** Text past the limit is kept and flagged, because cutting a paste short would lose words. */
export function LengthCounter({ text, limit }: { text: string; limit: number }) {
  const { t } = useTranslation();
  const length = countCharacters(text.trim());
  return (
    <Text
      tabular
      className={`text-xs ${length > limit ? 'font-bold text-danger-ink' : 'text-muted'}`}
    >
      {t('common.length', { length, limit })}
    </Text>
  );
}

export interface FormFieldProps extends InputProps {
  /** The field's name in the form around it. */
  name: string;
  limit?: number;
}

export function FormField({ name, limit, ...props }: FormFieldProps) {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const { ref, value, onChange } = field;

  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between">
        <Label>{props.label}</Label>
        {limit !== undefined && <LengthCounter text={value} limit={limit} />}
      </View>
      <Input
        ref={ref}
        value={value}
        onChangeText={onChange}
        isInvalid={fieldState.invalid}
        style={props.multiline && { minHeight: TEXT_AREA_HEIGHT }}
        {...props}
      />
      <FieldError label={props.label} problem={fieldState.error?.message} />
    </View>
  );
}
