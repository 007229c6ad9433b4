import { useTranslation } from 'react-i18next';

import { useSupportLine } from '@/hooks/shared/use-support-line';

import { Button, type ButtonProps } from './Button';

export function SupportButton(look: Pick<ButtonProps, 'variant' | 'compact' | 'className'>) {
  const { t } = useTranslation();
  const { phone, dial } = useSupportLine();
  return (
    <Button
      variant="outline"
      icon="call-outline"
      label={t('common.callSupport')}
      disabled={!phone}
      onPress={dial}
      {...look}
    />
  );
}
