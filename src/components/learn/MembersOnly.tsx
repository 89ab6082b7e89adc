import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Remote } from '../../hooks/common/remote';
import { EmptyState, Loaded, Notice } from '../common';

export function Gone({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="help-circle-outline"
      title={title}
      action={{ label: t('common.close'), variant: 'neutral', onPress: navigation.goBack }}
    />
  );
}

interface Props<Value> {
  from: Remote<Value | undefined>;
  notFound: string;
  children: (value: Value) => ReactNode;
}

/** A room or Challenge. The rules refuse one that is gone just as they refuse someone else's. */
export function MembersOnly<Value>({ from, notFound, children }: Props<Value>) {
  const { t } = useTranslation();
  if (from.status === 'error' && from.reason === 'common.errors.notAllowed')
    return <Gone title={notFound} />;
  return (
    <>
      {from.status === 'ready' && from.stale && (
        <Notice kind="offline" message={t('common.errors.offline')} />
      )}
      <Loaded from={from}>
        {(value) => (value ? children(value) : <Gone title={notFound} />)}
      </Loaded>
    </>
  );
}
