import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MoneyFlow } from '@/hooks/money/use-money-action';
import { useOnline } from '@/hooks/shared/use-online';
import { useSecondTapGuard } from '@/hooks/shared/use-second-tap-guard';
import { openTopUp } from '@/hooks/wallet/use-shortfall';
import { explain } from '@/lib/explain';
import { openProof } from '@/lib/proof-navigation';

import { Banner } from './Banner';
import { Button } from './Button';
import { PinPad } from './PinPad';
import { StatusView } from './StatusView';

export interface MoneyConfirmProps {
  action: MoneyFlow;
  /** Shown under a refusal, such as "Send again". A short balance offers a top-up by itself. */
  remedy?: ReactNode;
  /** The summary: what will happen, to whom and for how much. */
  children?: ReactNode;
}

function TopUpOffer({ action }: MoneyConfirmProps) {
  const { t } = useTranslation();
  if (action.refusal?.code !== 'insufficient_balance') return null;
  const shortBy = Number(action.refusal.problem.shortBy ?? 0);
  const leave = () => {
    action.dismiss();
    openTopUp(shortBy);
  };
  return <Button label={t('money.topUpFirst')} onPress={leave} />;
}

function MoneyStep({ action, remedy }: MoneyConfirmProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const refused = action.refusal && explain(action.refusal);
  const resetPin = () => {
    action.dismiss();
    openProof('reset_pin');
  };
  switch (action.phase) {
    case 'confirming':
    case 'moving':
      return (
        <PinPad
          label={t(action.phase === 'moving' ? 'money.moving' : 'money.enterPin')}
          onComplete={action.confirm}
          error={online ? refused : t('money.offline')}
          disabled={!online}>
          {refused && (
            <Button compact variant="link" label={t('membership.pin.forgot')} onPress={resetPin} />
          )}
        </PinPad>
      );
    case 'checking':
      return <StatusView title={t('money.checking')} message={t('money.checkingHint')} />;
    case 'unknown':
      return (
        <>
          <Banner tone="caution" title={t('money.unknown')} message={t('money.unknownHint')} />
          <Banner tone="danger" message={refused} />
          <Button label={t('money.tryAgain')} disabled={!online} onPress={action.tryAgain} />
        </>
      );
    case 'refused':
      return (
        <>
          <Banner tone="danger" message={refused} />
          {action.refusal?.code === 'pin_spent' && (
            <Button label={t('membership.pin.forgot')} onPress={resetPin} />
          )}
          {remedy || <TopUpOffer action={action} />}
        </>
      );
    default:
      return null;
  }
}

/** The confirm step of every money action: the summary, the PIN, and what came of it. */
export function MoneyConfirm({ children, ...step }: MoneyConfirmProps) {
  return (
    <View className="gap-5 short:gap-3" style={useSecondTapGuard(step.action.phase)}>
      {children}
      <MoneyStep {...step} />
    </View>
  );
}
