import { useTranslation } from 'react-i18next';
import { isEditor } from '../../../../domain/catalogue/editors';
import type { AnyRecord } from '../../../../domain/catalogue/packs/catalogues';
import { provenanceOf } from '../../../../domain/catalogue/pages/provenance';
import type { Source } from '../../../../domain/catalogue/sources';
import { useFormat } from '../../../hooks/common/useFormat';
import { Text } from '../../common';

/** Where a record came from, and how old it is. */
export function SourceNote({ record }: { record: AnyRecord }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { sources, updatedAt } = provenanceOf(record);

  function describe({ id, name, year }: Source) {
    if (isEditor(id)) return t(`catalogue.source.${id}`);
    if (id === 'starter') return t('catalogue.source.starter', { year });
    return year
      ? t('catalogue.source.dated', { name, year })
      : t('catalogue.source.named', { name });
  }

  const lines = sources.map(describe);
  if (updatedAt) lines.push(t('catalogue.source.updated', { date: format.date(updatedAt) }));
  return lines.map((line) => (
    <Text key={line} variant="secondary">
      {line}
    </Text>
  ));
}
