import { useTranslation } from 'react-i18next';

import { usePalette } from '@/hooks/use-theme';

import { IconButton } from './icon-button';
import { Search, X } from './icons';
import { Input } from './input';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  const { muted } = usePalette();

  return (
    <Input
      label={label}
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            size={20}
            color={muted}
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
