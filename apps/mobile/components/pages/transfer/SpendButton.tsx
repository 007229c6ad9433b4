import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/shared/Banner';
import { Button, type ButtonProps } from '@/components/shared/Button';
import { useMoneyBlocked } from '@/hooks/money/use-money-blocked';
import { openTopUp } from '@/hooks/wallet/use-shortfall';
import { useWallet } from '@/hooks/wallet/use-wallet';
import { fundsProblem } from '@/lib/chat/send-checks';
import { explainProblem } from '@/lib/explain';

interface SpendButtonProps extends Pick<ButtonProps, 'label' | 'onPress'> {
  /** What going on would take from the balance. */
  amount: number;
}

/** The button that leads to the PIN. While the balance is short it leads to a top-up instead. */
export function SpendButton({ amount, label, onPress }: SpendButtonProps) {
  const { t } = useTranslation();
  const blocked = useMoneyBlocked();
  const wallet = useWallet().data;
  const problem = wallet && fundsProblem(wallet, amount);
  const shortBy = Number(problem?.shortBy ?? 0);
  return (
    <>
      <Banner
        tone="caution"
        message={blocked ? t('money.offline') : problem && explainProblem(problem)}
      />
      <Button
        label={shortBy ? t('money.topUpFirst') : label}
        disabled={blocked || problem?.code === 'daily_limit'}
        onPress={shortBy ? () => openTopUp(shortBy) : onPress}
      />
    </>
  );
}
