import { useMemo } from 'react';
import type { RecordType } from '../../../domain/catalogue/kinds';
import type { RecordOf } from '../../../domain/catalogue/records';
import type { OwnedType } from '../../../domain/catalogue/tables';
import { watchOwned, watchRecord } from '../../api/curation';
import type { Remote } from '../common/remote';
import { useLive } from '../common/useLive';

export function useLiveRecord<Type extends RecordType>(
  type: Type,
  id: string,
): Remote<RecordOf[Type]> {
  const record = useLive(useMemo(() => watchRecord(type, id), [type, id]));
  if (record.status !== 'ready') return record;
  const { value, retry } = record;
  return value
    ? { ...record, value }
    : { status: 'error', reason: 'common.errors.notFound', retry };
}

export const useLiveOwned = (type: OwnedType, producerId: string) =>
  useLive(useMemo(() => watchOwned(type, producerId), [type, producerId]));
