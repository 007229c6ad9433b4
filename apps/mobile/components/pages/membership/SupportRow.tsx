import { useTranslation } from 'react-i18next';

import { Row } from '@/components/shared/Row';
import { useSupportLine } from '@/hooks/shared/use-support-line';

/** It shows the number too, for someone who must dial it from another phone. */
export function SupportRow() {
  const { t } = useTranslation();
  const { phone, dial } = useSupportLine();
  return (
    <Row
      icon="call-outline"
      tone="accent"
      title={t('common.callSupport')}
      caption={phone}
      disabled={!phone}
      onPress={dial}
    />
  );
}
