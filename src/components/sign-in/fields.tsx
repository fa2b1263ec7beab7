import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField, type FormFieldProps } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { Eye, EyeOff, Lock, Server, User } from '@/components/ui/icons';
import { usePalette } from '@/hooks/use-theme';

type Props = Pick<FormFieldProps, 'onSubmitEditing' | 'returnKeyType' | 'submitBehavior'>;

// The phone is shared, so its keyboard and autofill must not learn anyone's sign-in.
const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  importantForAutofill: 'no',
} as const;

export function AddressField(props: Props) {
  const { t } = useTranslation();
  return (
    <FormField
      name="address"
      label={t('address.label')}
      placeholder={t('address.placeholder')}
      icon={Server}
      inputMode="url"
      {...VERBATIM}
      {...props}
    />
  );
}

export function UsernameField(props: Props) {
  const { t } = useTranslation();
  return (
    <FormField name="username" label={t('signIn.username')} icon={User} {...VERBATIM} {...props} />
  );
}

export function PasswordField(props: Props) {
  const { t } = useTranslation();
  const { muted } = usePalette();
  const [isShown, setIsShown] = useState(false);

  return (
    <FormField
      name="password"
      label={t('signIn.password')}
      icon={Lock}
      secureTextEntry={!isShown}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isShown ? EyeOff : Eye}
          size={20}
          color={muted}
          label={t(isShown ? 'signIn.hidePassword' : 'signIn.showPassword')}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...VERBATIM}
      {...props}
    />
  );
}
