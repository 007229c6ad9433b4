import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOnline } from '@/hooks/shared/use-online';
import { explain } from '@/lib/explain';

import { Banner } from './Banner';
import { Spinner } from './Spinner';
import { StatusView } from './StatusView';

/** A spinner, or while offline the reason that nothing is coming. */
export function LoadingView() {
  const { t } = useTranslation();
  const online = useOnline();
  if (!online) {
    return (
      <StatusView icon="cloud-offline-outline" tone="neutral" title={t('common.loadsWhenOnline')} />
    );
  }
  return (
    <View className="grow items-center justify-center py-8">
      <Spinner size="large" label={t('common.loading')} />
    </View>
  );
}

interface ErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorView({ error, onRetry }: ErrorViewProps) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      message={explain(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A query's data once there is any, and until then its loading, offline or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorView error={query.error} onRetry={query.refetch} /> : <LoadingView />;
}
