import { REPORT_REASONS, type ReportReason, type Thread } from '@wallet/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { Sheet } from '@/components/shared/Sheet';
import { useSafety } from '@/hooks/chat/use-safety';

interface ReportFormProps {
  busy: boolean;
  onReport: (reason: ReportReason) => void;
}

function ReportForm({ busy, onReport }: ReportFormProps) {
  const { t } = useTranslation();
  const [chosen, choose] = useState<ReportReason>();
  return (
    <>
      <View role="radiogroup" aria-label={t('chat.safety.reportQuestion')} className="-mx-4">
        {REPORT_REASONS.map((reason) => (
          <Row
            key={reason}
            title={t(`chat.safety.reasons.${reason}`)}
            selected={reason === chosen}
            onPress={() => choose(reason)}
          />
        ))}
      </View>
      <Button
        variant="destructive"
        label={t('chat.safety.report')}
        disabled={!chosen}
        busy={busy}
        onPress={() => chosen && onReport(chosen)}
      />
    </>
  );
}

interface SafetySheetProps {
  thread: Thread;
  onClose: () => void;
}

export function SafetySheet({ thread, onClose }: SafetySheetProps) {
  const { t } = useTranslation();
  const [step, setStep] = useState<'block' | 'report'>();
  const { busy, error, block, unblock, report } = useSafety(thread.id, onClose);
  return (
    <Sheet
      open
      title={step ? t(`chat.safety.${step}Question`) : t('chat.safety.title')}
      message={step && t(`chat.safety.${step}Hint`)}
      busy={busy}
      onBack={step && (() => setStep(undefined))}
      onClose={onClose}>
      <Banner tone="danger" message={error} />
      {step === 'report' && <ReportForm busy={busy} onReport={report} />}
      {step === 'block' && (
        <Button variant="destructive" label={t('chat.safety.block')} busy={busy} onPress={block} />
      )}
      {!step && (
        <View className="-mx-4">
          <Row
            icon="ban-outline"
            tone="accent"
            title={t(thread.blocked ? 'chat.safety.unblock' : 'chat.safety.block')}
            onPress={thread.blocked ? unblock : () => setStep('block')}
          />
          <Row
            icon="flag-outline"
            tone="accent"
            title={t('chat.safety.report')}
            onPress={() => setStep('report')}
          />
        </View>
      )}
    </Sheet>
  );
}
