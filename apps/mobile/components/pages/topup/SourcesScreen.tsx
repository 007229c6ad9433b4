import type { FundingSource } from '@wallet/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { IconButton } from '@/components/shared/IconButton';
import { QueryView } from '@/components/shared/QueryView';
import { RowGroup } from '@/components/shared/RowGroup';
import { Screen } from '@/components/shared/Screen';
import { Sheet } from '@/components/shared/Sheet';
import { StatusView } from '@/components/shared/StatusView';
import { unlinkSource, useFundingSources } from '@/hooks/wallet/use-funding-sources';

import { LinkSourceForm } from './LinkSourceForm';
import { SourceRow } from './SourceRow';

interface LinkedSourceProps {
  source: FundingSource;
}

function LinkedSource({ source }: LinkedSourceProps) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { label } = source;
  return (
    <>
      <SourceRow
        source={source}
        tone="accent"
        trailing={
          <IconButton
            icon="trash-outline"
            label={t('wallet.sources.unlinkNamed', { label })}
            onPress={() => setAsking(true)}
          />
        }
      />
      <ConfirmSheet
        destructive
        open={asking}
        title={t('wallet.sources.unlinkTitle', { label })}
        message={t('wallet.sources.unlinkMessage')}
        confirmLabel={t('wallet.sources.unlink')}
        onConfirm={() => unlinkSource(source.id)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function SourcesScreen() {
  const { t } = useTranslation();
  const sources = useFundingSources();
  const [linking, setLinking] = useState(false);
  return (
    <Screen
      title={t('wallet.sources.title')}
      ground="calm"
      gutter="list"
      footer={
        <Button icon="add" label={t('wallet.sources.add')} onPress={() => setLinking(true)} />
      }>
      <QueryView query={sources}>
        {(linked) =>
          linked.length === 0 ? (
            <StatusView
              icon="card-outline"
              tone="accent"
              title={t('wallet.sources.empty')}
              message={t('wallet.sources.emptyHint')}
            />
          ) : (
            <RowGroup>
              {linked.map((source) => (
                <LinkedSource key={source.id} source={source} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      <Sheet open={linking} title={t('wallet.sources.add')} onClose={() => setLinking(false)}>
        <LinkSourceForm onLinked={() => setLinking(false)} />
      </Sheet>
    </Screen>
  );
}
