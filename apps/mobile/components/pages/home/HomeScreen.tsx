import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/shared/Avatar';
import { Banner } from '@/components/shared/Banner';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { Touchable } from '@/components/shared/Touchable';
import { useLocked, useMe } from '@/hooks/session/use-me';
import { useCountdown } from '@/hooks/shared/use-countdown';
import { useNotices } from '@/hooks/wallet/use-notices';
import { useWallet } from '@/hooks/wallet/use-wallet';
import { openProof } from '@/lib/proof-navigation';

import { LockedNotice } from '../shell/LockedNotice';
import { BalanceFigure } from './BalanceFigure';
import { MoneyTiles, TogetherTiles } from './HomeTiles';
import { RecentTransactions } from './RecentTransactions';
import { WaitingMoney } from './WaitingMoney';

function NoticeBell() {
  const { t } = useTranslation();
  const lit = useNotices().newestUnreadId !== undefined;
  return (
    <IconButton
      icon="notifications-outline"
      label={t(lit ? 'wallet.notices.titleUnread' : 'wallet.notices.title')}
      dot={lit}
      onPress={() => router.push('/notices')}
    />
  );
}

function AccountCautions() {
  const { t } = useTranslation();
  const me = useMe().data;
  const until = me?.pausedUntil;
  const paused = useCountdown(until) > 0;
  return (
    <>
      {paused && <Banner tone="caution" message={t('refusals.paused', { until })} />}
      {me?.phone === null && (
        <Banner
          tone="caution"
          message={t('wallet.home.numberLost')}
          action={{
            label: t('wallet.home.addNumber'),
            onPress: () => openProof('change_number'),
          }}
        />
      )}
    </>
  );
}

function OpenWallet() {
  const wallet = useWallet();
  return (
    <>
      <AccountCautions />
      <Card className="gap-5">
        <QueryView query={wallet}>{(data) => <BalanceFigure wallet={data} />}</QueryView>
        <MoneyTiles main={wallet.data && (wallet.data.balance === 0 ? 'topUp' : 'send')} />
      </Card>
      <WaitingMoney />
      <TogetherTiles />
      <RecentTransactions />
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const name = useMe().data?.name;
  const locked = useLocked();
  return (
    <Screen
      tab
      title={name ? t('wallet.home.greeting', { name }) : t('common.appName')}
      actions={
        <>
          {!locked && <NoticeBell />}
          <Touchable
            aria-label={t('wallet.home.profile')}
            onPress={() => router.navigate('/more')}
            className="mr-1.5 items-center justify-center">
            <Avatar name={name} />
          </Touchable>
        </>
      }>
      {locked ? (
        <>
          <LockedNotice />
          <MoneyTiles />
        </>
      ) : (
        <OpenWallet />
      )}
    </Screen>
  );
}
