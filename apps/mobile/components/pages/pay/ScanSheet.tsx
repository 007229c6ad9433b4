import type { Bill } from '@wallet/contract';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { MoneySheet } from '@/components/shared/MoneySheet';
import { Summary, SummaryRow } from '@/components/shared/Summary';
import { useBillLookup } from '@/hooks/pay/use-bill-lookup';
import type { ScanToPay } from '@/hooks/pay/use-scan-to-pay';
import { wonText } from '@/lib/format';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

interface ScanSheetProps {
  scan: ScanToPay;
}

function Viewfinder({ scan }: ScanSheetProps) {
  const { t } = useTranslation();
  const { problem, onRead, readAgain } = useBillLookup(scan.review);
  return (
    <>
      <View className="h-72 items-center justify-center overflow-hidden rounded-card bg-scrim">
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => onRead(data)}
          onMountError={scan.giveUp}
        />
        <View className="h-52 w-52 rounded-sheet border-4 border-action" />
      </View>
      {problem ? (
        <Banner
          tone="danger"
          message={problem}
          action={{ label: t('pay.scan.again'), onPress: readAgain }}
        />
      ) : (
        <AppText colour="muted" className="text-center">
          {t('pay.scan.aim')}
        </AppText>
      )}
    </>
  );
}

function BillSummary({ merchant, amount, discount }: Bill) {
  const { t } = useTranslation();
  return (
    <Summary>
      <SummaryRow
        icon="storefront-outline"
        label={t('wallet.receipt.party.payment')}
        value={merchant.name}
      />
      {discount > 0 && (
        <SummaryRow
          icon="pricetag-outline"
          label={t('wallet.receipt.discount')}
          value={`−${wonText(discount)}`}
        />
      )}
      <SummaryRow strong icon="cash-outline" label={t('pay.scan.toPay')} value={wonText(amount)} />
    </Summary>
  );
}

export function ScanSheet({ scan }: ScanSheetProps) {
  const { t } = useTranslation();
  const { action, camera, bill } = scan;
  return (
    <MoneySheet
      action={action}
      title={t(action.active ? 'pay.scan.confirm' : 'pay.scan.title')}
      form={camera === 'on' && <Viewfinder scan={scan} />}
      onClose={scan.stop}>
      {bill && <BillSummary {...bill} />}
    </MoneySheet>
  );
}
