import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { logOut } from '@/services/session.service';

export function LogOutButton() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
        icon="log-out-outline"
        label={t('more.logOut.label')}
        onPress={() => setAsking(true)}
        className="mt-2"
      />
      <ConfirmSheet
        destructive
        open={asking}
        onClose={() => setAsking(false)}
        title={t('more.logOut.question')}
        message={t('more.logOut.message')}
        confirmLabel={t('more.logOut.label')}
        onConfirm={logOut}
      />
    </>
  );
}
