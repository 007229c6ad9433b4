import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { MoneySheet } from '@/components/shared/MoneySheet';
import { Screen } from '@/components/shared/Screen';
import { useMoneyBlocked } from '@/hooks/money/use-money-blocked';
import { usePaying } from '@/hooks/pay/use-paying';

import { ApprovalScreen } from './ApprovalScreen';
import { Partners } from './Partners';
import { PayCodeCard } from './PayCodeCard';
import { ScanSheet } from './ScanSheet';

export function PayTabScreen() {
  const { t } = useTranslation();
  const blocked = useMoneyBlocked();
  const { payCode, scan, receipt, closeReceipt } = usePaying();
  if (receipt) return <ApprovalScreen receipt={receipt} onClose={closeReceipt} />;

  const noCamera = scan.camera === 'unavailable' && (
    <Banner icon="videocam-off-outline" message={t('pay.scan.noCamera')} />
  );
  return (
    <Screen tab title={t('tabs.pay')} scroll={false}>
      <Partners>
        {noCamera}
        <PayCodeCard payCode={payCode}>
          {!payCode.code && (
            <Button
              label={t(payCode.expired ? 'pay.code.renew' : 'pay.code.show')}
              disabled={blocked}
              onPress={payCode.ask}
            />
          )}
          <Button
            compact
            variant="secondary"
            icon="scan-outline"
            label={t('pay.scan.title')}
            disabled={blocked}
            onPress={scan.start}
          />
        </PayCodeCard>
      </Partners>
      <MoneySheet action={payCode.action} title={t('pay.code.show')}>
        {noCamera}
      </MoneySheet>
      <ScanSheet scan={scan} />
    </Screen>
  );
}
