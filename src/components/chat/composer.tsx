import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { BottomBar } from '@/components/ui/bottom-bar';
import { LengthCounter } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { SendHorizontal } from '@/components/ui/icons';
import { Input } from '@/components/ui/input';
import { BAR_TEXT_SCALE, Text } from '@/components/ui/text';
import { haptics } from '@/device/haptics';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useServices } from '@/hooks/use-services';
import { useMe } from '@/hooks/use-shift';
import { usePalette } from '@/hooks/use-theme';
import { countCharacters } from '@/lib/words';
import { sendMessageSchema } from '@contract/chat';
import { LIMITS } from '@contract/fields';

const formSchema = sendMessageSchema.pick({ body: true });

const COUNTER_FROM = LIMITS.messageBody * 0.9;

export function Composer({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const me = useMe();
  const palette = usePalette();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const { form } = useDraftForm(`message:${threadId}`, formSchema, (kept) => ({
    body: '',
    ...kept,
  }));
  const { value, onChange } = useController({ control: form.control, name: 'body' }).field;
  const message = formSchema.safeParse({ body: value }).data;
  const length = countCharacters(value.trim());
  const isTooLong = length > LIMITS.messageBody;

  function send() {
    if (!message) return;
    outbox.send(threadId, me, message.body);
    haptics.selection();
    onChange('');
  }

  return (
    <BottomBar>
      {length >= COUNTER_FROM && (
        <View className="flex-row justify-end gap-2">
          {isTooLong && (
            <Text className="font-bold text-xs text-danger-ink">{t('chat.tooLong')}</Text>
          )}
          <LengthCounter text={value} limit={LIMITS.messageBody} />
        </View>
      )}
      <View className="flex-row items-end gap-2">
        <Input
          multiline
          label={t('chat.message')}
          placeholder={t('chat.message')}
          value={value}
          onChangeText={onChange}
          isInvalid={isTooLong}
          className="flex-1 rounded-3xl pl-4"
        />
        <IconButton
          icon={SendHorizontal}
          color={palette['on-primary']}
          label={t('chat.send')}
          disabled={!message}
          onPress={send}
          className="h-[52px] w-[52px] bg-primary"
        />
      </View>
      {!isTyping && (
        <Text
          className="-mb-1 text-center text-xs text-muted"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {t('chat.footer')}
        </Text>
      )}
    </BottomBar>
  );
}
