import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputKeyPressEvent } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { InlineError } from '@/components/shared/InlineError';
import { useComposer } from '@/hooks/chat/use-composer';
import { isSendKey } from '@/lib/chat/send-key';
import { palette } from '@/theme/tones';

interface MessageFieldProps {
  personKey: string;
  onSend: (text: string) => void;
}

export function MessageField({ personKey, onSend }: MessageFieldProps) {
  const { t } = useTranslation();
  const { field, error, sendable, send } = useComposer(personKey, onSend);

  function onKeyPress(event: TextInputKeyPressEvent) {
    if (!isSendKey(event)) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      <View className="flex-row items-end gap-2">
        <TextInput
          {...field}
          multiline
          aria-label={t('chat.composer.message')}
          aria-invalid={Boolean(error)}
          placeholder={t('chat.composer.message')}
          placeholderTextColor={palette.muted}
          autoComplete="off"
          onKeyPress={onKeyPress}
          className={`max-h-32 min-h-11 min-w-0 flex-1 rounded-control border bg-inset px-3.5 py-[9px] font-sans text-base text-ink web:outline-none web:[field-sizing:content] ${error ? 'border-danger' : 'border-edge focus:border-brand'}`}
        />
        <IconButton
          variant="main"
          icon="arrow-up"
          label={t('chat.composer.send')}
          disabled={!sendable}
          onPress={send}
        />
      </View>
      <InlineError message={error} />
    </>
  );
}
