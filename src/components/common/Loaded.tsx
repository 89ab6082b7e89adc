import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Remote } from '../../hooks/common/remote';
import { ErrorState, LoadingState, OfflineState } from './States';

/** Shows the loading, offline or error state until the data is there. */
export function Loaded<Value>({
  from,
  children,
}: {
  from: Remote<Value>;
  children: (value: Value) => ReactNode;
}) {
  const { t } = useTranslation();
  switch (from.status) {
    case 'loading':
      return <LoadingState />;
    case 'offline':
      return <OfflineState onRetry={from.retry} />;
    case 'error':
      return <ErrorState hint={t(from.reason)} onRetry={from.retry} />;
    case 'ready':
      return children(from.value);
  }
}
