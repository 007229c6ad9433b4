import { useIsFocused } from 'expo-router';
import { lazy, Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const SheetFrame = lazy(async () => ({ default: (await import('../motion')).SheetFrame }));

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** While true, nothing closes the sheet. Pass a money action's `busy`. */
  busy?: boolean;
  /** The last button's label, when it is not "Cancel". */
  closeLabel?: string;
  /** Shows a back button, for a sheet with an earlier step. */
  onBack?: () => void;
  children?: ReactNode;
}

/**
 * A bottom sheet. Show one at a time and change its content for a further step. The content is
 * unmounted while another screen is in front, so keep above it what must outlast a visit there.
 */
export function Sheet({
  open,
  onClose,
  title,
  message,
  busy = false,
  closeLabel,
  onBack,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const inFront = useIsFocused();
  if (!open || !inFront) return null;
  return (
    <Suspense>
      <SheetFrame
        label={title}
        pinned={busy}
        closeLabel={closeLabel ?? t('common.cancel')}
        onBack={onBack}
        onClose={onClose}>
        <View className="flex-row items-center">
          {onBack && (
            <View className="-my-2 -ml-3">
              <IconButton
                icon="chevron-back"
                label={t('common.back')}
                disabled={busy}
                onPress={onBack}
              />
            </View>
          )}
          <AppText variant="title" heading={2} className="flex-1">
            {title}
          </AppText>
        </View>
        {message ? <AppText colour="muted">{message}</AppText> : null}
        <View className="gap-4 pt-2 short:pt-0">{children}</View>
      </SheetFrame>
    </Suspense>
  );
}
