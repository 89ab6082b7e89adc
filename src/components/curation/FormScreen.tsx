import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../context/ConnectivityContext';
import type { Remote } from '../../hooks/common/remote';
import type { Submitting } from '../../hooks/curation/useSubmission';
import { Button, Loaded, Notice, Screen } from '../common';

interface Props {
  title: string;
  submitting: Submitting;
  submitLabel?: string;
  children: ReactNode;
}

export function FormScreen({
  title,
  submitting: { run, busy, reason, error },
  submitLabel,
  children,
}: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Screen
      closes
      title={title}
      footer={
        <>
          <Notice
            kind={online && reason !== 'common.errors.offline' ? 'error' : 'offline'}
            message={online ? error : t('common.errors.offline')}
          />
          <Button label={submitLabel ?? t('common.send')} busy={busy} onPress={run} />
        </>
      }
    >
      {children}
    </Screen>
  );
}

/** Stands in for a form until what it starts from has arrived. */
export function AwaitedForm({ title, from }: { title: string; from: Remote<unknown> }) {
  return (
    <Screen closes title={title}>
      <Loaded from={from}>{() => null}</Loaded>
    </Screen>
  );
}
