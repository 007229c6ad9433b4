import { PAY_CODE_LIFE_MS, SECOND_MS } from '@wallet/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { QueryView } from '@/components/shared/QueryView';
import { StatusView } from '@/components/shared/StatusView';
import { useMoneyBlocked } from '@/hooks/money/use-money-blocked';
import type { PayCode } from '@/hooks/pay/use-pay-code';
import { openTopUp } from '@/hooks/wallet/use-shortfall';
import { useWallet } from '@/hooks/wallet/use-wallet';
import { timerText, wonText } from '@/lib/format';

import { CodePictures } from './CodePictures';

function BalanceLine() {
  const { t } = useTranslation();
  const blocked = useMoneyBlocked();
  return (
    <QueryView query={useWallet()}>
      {({ balance }) => (
        <View className="flex-row flex-wrap items-center justify-between gap-2 pl-1">
          <View accessible>
            <AppText colour="muted">{t('wallet.home.balance')}</AppText>
            <AppText figures variant="sum">
              {wonText(balance)}
            </AppText>
          </View>
          <Button
            compact
            variant="outline"
            icon="add"
            label={t('wallet.home.topUp')}
            disabled={blocked}
            onPress={openTopUp}
          />
        </View>
      )}
    </QueryView>
  );
}

function TimeLeft({ secondsLeft }: Pick<PayCode, 'secondsLeft'>) {
  const { t } = useTranslation();
  return (
    <View className="gap-2 px-1">
      <ProgressBar
        label={t('pay.code.timeLeft')}
        value={secondsLeft}
        max={PAY_CODE_LIFE_MS / SECOND_MS}
      />
      <View className="flex-row justify-between gap-3">
        <AppText colour="muted" className="shrink">
          {t('pay.code.showAtTill')}
        </AppText>
        <AppText figures role="timer" weight="bold" colour="brand">
          {timerText(secondsLeft)}
        </AppText>
      </View>
    </View>
  );
}

interface PayCodeCardProps {
  payCode: PayCode;
  /** The buttons. */
  children: ReactNode;
}

export function PayCodeCard({
  payCode: { code, expired, secondsLeft },
  children,
}: PayCodeCardProps) {
  const { t } = useTranslation();
  const absence = expired ? 'expired' : 'hidden';
  return (
    <Card className="gap-4">
      <BalanceLine />
      {code ? (
        <>
          <CodePictures code={code} />
          <TimeLeft secondsLeft={secondsLeft} />
        </>
      ) : (
        <View className="rounded-card bg-inset">
          <StatusView
            icon={expired ? 'time-outline' : 'barcode-outline'}
            tone={expired ? 'caution' : 'brand'}
            title={t(`pay.code.${absence}`)}
            message={t(`pay.code.${absence}Hint`)}
          />
        </View>
      )}
      <View className="gap-2">{children}</View>
    </Card>
  );
}
