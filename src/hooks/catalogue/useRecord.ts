import { useCallback, useEffect, useRef } from 'react';
import type { RecordType } from '../../../domain/catalogue/kinds';
import { useCatalogue } from '../../context/CatalogueContext';
import { useFetched } from '../common/useFetched';

/** A whole record, from the phone where it is downloaded. Ready but undefined: there is none. */
export function useRecord<Type extends RecordType>(type: Type, id: string) {
  const { tables, readRecord } = useCatalogue();
  const record = useFetched(useCallback(() => readRecord(type, id), [readRecord, type, id]));

  const { retry } = record;
  const readFrom = useRef(tables);
  useEffect(() => {
    if (readFrom.current !== tables) retry();
    readFrom.current = tables;
  }, [retry, tables]);

  return record;
}
