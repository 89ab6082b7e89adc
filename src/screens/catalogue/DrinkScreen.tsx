import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FactCard } from '../../components/catalogue/page/FactCard';
import { PageBody } from '../../components/catalogue/page/PageBody';
import { RecordPage, type BodyProps } from '../../components/catalogue/page/RecordPage';
import { RecordSection } from '../../components/catalogue/page/RecordSection';
import { DrinkNotes } from '../../components/tasting/DrinkNotes';
import { useFacts } from '../../hooks/catalogue/useFacts';
import { useFormat } from '../../hooks/common/useFormat';
import type { ScreenProps } from '../../navigation/types';

const SIBLINGS_SHOWN = 4;

export function DrinkScreen({ route }: ScreenProps<'Drink'>) {
  return <RecordPage type="drink" id={route.params.id} Body={DrinkBody} />;
}

function DrinkBody({ tables, summary, record }: BodyProps<'drink'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = useFacts(summary);
  const siblings = useMemo(
    () => tables.ownedBy('drink', summary.producerId!).filter(({ id }) => id !== summary.id),
    [tables, summary],
  );
  const abv = record?.abv === undefined ? undefined : format.percent(record.abv / 100);

  return (
    <PageBody>
      <FactCard
        facts={[
          facts.producer,
          facts.region,
          { glyph: 'glass-tulip', label: t('catalogue.facts.style'), value: summary.style },
          facts.grapes(record?.grapes),
          { glyph: 'water-percent', label: t('catalogue.facts.abv'), value: abv },
          facts.aliases(record?.aliases),
        ]}
      />
      <DrinkNotes drinkId={summary.id} />
      <RecordSection
        title={t('catalogue.page.moreDrinks')}
        records={siblings.slice(0, SIBLINGS_SHOWN)}
        onSeeAll={siblings.length > SIBLINGS_SHOWN ? facts.producer.action.onPress : undefined}
      />
    </PageBody>
  );
}
