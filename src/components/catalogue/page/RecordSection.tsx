import { useTranslation } from 'react-i18next';
import type { Summary } from '../../../../domain/catalogue/tables';
import { Section, WordButton } from '../../common';
import { RecordRows } from './RecordRows';

interface Props {
  title: string;
  records: Summary[];
  /** Where the records are only the first of a longer list. */
  onSeeAll?: () => unknown;
}

export function RecordSection({ title, records, onSeeAll }: Props) {
  const { t } = useTranslation();
  if (records.length === 0) return null;
  const seeAll = t('search.seeAll');
  return (
    <Section
      title={title}
      action={
        onSeeAll && (
          <WordButton
            icon="arrow-forward"
            label={seeAll}
            spokenLabel={`${seeAll}, ${title}`}
            onPress={onSeeAll}
          />
        )
      }
    >
      <RecordRows records={records} />
    </Section>
  );
}
