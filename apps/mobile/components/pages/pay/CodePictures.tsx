import { PAY_CODE_DIGITS } from '@wallet/contract';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Barcode from 'react-native-barcode-svg';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/shared/AppText';
import { useCaptureGuard } from '@/hooks/shared/use-capture-guard';
import { inFours } from '@/lib/format';

/** Code 128 takes 11 modules for each pair of digits, the start and the check, and 13 to stop. */
const BARCODE_MODULES = 11 * (PAY_CODE_DIGITS / 2 + 2) + 13;
/** Scanners need this much white at either end. */
const QUIET_MODULES = 10;
const BARCODE_HEIGHT = 80;
/** A whole number of points for each of the QR's 21 modules. */
const QR_SIZE = 21 * 6;

/** In half points, as bars of any other width blur unevenly. */
const moduleWidthIn = (width: number) =>
  Math.max(1, Math.floor((2 * width) / (BARCODE_MODULES + 2 * QUIET_MODULES)) / 2);

interface CodePicturesProps {
  code: string;
}

/** One pay code three ways: as bars, as digits to type and as a QR. */
export function CodePictures({ code }: CodePicturesProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  if (!useCaptureGuard(useIsFocused())) return null;
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="items-center gap-2 border-t border-line pb-2 pt-6">
      <View accessible role="img" aria-label={t('pay.code.barcode')}>
        <Barcode
          value={code}
          format="CODE128C"
          singleBarWidth={moduleWidthIn(width)}
          height={BARCODE_HEIGHT}
          lineColor="black"
          backgroundColor="white"
        />
      </View>
      <AppText figures variant="row" testID="pay-code" className="mb-4 text-center">
        {inFours(code)}
      </AppText>
      <View accessible role="img" aria-label={t('pay.code.qr')}>
        <QRCode value={code} size={QR_SIZE} />
      </View>
    </View>
  );
}
