import type { FundingSource } from '@wallet/contract';
import { useTranslation } from 'react-i18next';

import { Row, type RowProps } from '@/components/shared/Row';

export const SOURCE_ICONS = { card: 'card-outline', bank: 'business-outline' } as const;

interface SourceRowProps extends Partial<RowProps> {
  source: FundingSource;
}

export function SourceRow({ source: { kind, label, last4 }, ...row }: SourceRowProps) {
  const { t } = useTranslation();
  return (
    <Row
      icon={SOURCE_ICONS[kind]}
      title={label}
      caption={t(`wallet.sources.${kind}.ending`, { last4 })}
      {...row}
    />
  );
}
