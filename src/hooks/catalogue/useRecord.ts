import { useCallback, useEffect, useRef } from 'react';
import type { RecordType } from '../../../domain/catalogue/kinds';
import { recordsOf } from '../../../domain/catalogue/packs/catalogues';
import { useCatalogue } from '../../context/CatalogueContext';
import { useFetched } from '../common/useFetched';

/** A whole record, from the phone where it is downloaded. Ready but undefined: there is none. */
export function useRecord<Type extends RecordType>(type: Type, id: string) {
  const { tables, edition, readRecord } = useCatalogue();
  const record = useFetched(useCallback(() => readRecord(type, id), [readRecord, type, id]));

  const { retry } = record;
  const edit = tables && recordsOf(tables.edits, type).find((edited) => edited.id === id);
  const version = edit?.updatedAt ?? edition;
  const versionRead = useRef(version);
  useEffect(() => {
    if (versionRead.current !== version) retry();
    versionRead.current = version;
  }, [retry, version]);

  return record;
}
