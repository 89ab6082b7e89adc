import { FactCard } from '../../components/catalogue/page/FactCard';
import { PageBody } from '../../components/catalogue/page/PageBody';
import { RecordPage, type BodyProps } from '../../components/catalogue/page/RecordPage';
import { VisitDetails } from '../../components/catalogue/page/VisitDetails';
import { useFacts } from '../../hooks/catalogue/useFacts';
import type { ScreenProps } from '../../navigation/types';

export function VenueScreen({ route }: ScreenProps<'Venue'>) {
  return <RecordPage type="venue" id={route.params.id} Body={VenueBody} />;
}

function VenueBody({ tables, summary, record }: BodyProps<'venue'>) {
  const facts = useFacts(summary);
  return (
    <PageBody>
      <VisitDetails tables={tables} venue={summary}>
        <FactCard facts={[...facts.contact(record), facts.producer, facts.region]} />
      </VisitDetails>
    </PageBody>
  );
}
