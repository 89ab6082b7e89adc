import type { ReactNode } from 'react';
import type { Venue } from '../../../../domain/catalogue/records';
import type { Summary } from '../../../../domain/catalogue/tables';
import { useFacts } from '../../../hooks/catalogue/useFacts';
import { useRecord } from '../../../hooks/catalogue/useRecord';
import { Description } from './Description';
import { FactCard } from './FactCard';
import type { BodyProps } from './RecordPage';
import { VisitDetails } from './VisitDetails';

type Props = BodyProps<'producer'> & { children: ReactNode };

/** Most producers have one venue, whose details then need no further tap. */
export function ProducerOverview({ venues, ...props }: Props & { venues: Summary[] }) {
  return venues.length === 1 ? (
    <WithOnlyVenue venue={venues[0]!} {...props} />
  ) : (
    <About {...props} />
  );
}

function WithOnlyVenue({ venue, ...props }: Props & { venue: Summary }) {
  const contact = useRecord('venue', venue.id).value;
  return (
    <VisitDetails tables={props.tables} venue={venue}>
      <About contact={contact} {...props} />
    </VisitDetails>
  );
}

function About({ summary, record, contact, children }: Props & { contact?: Venue }) {
  const facts = useFacts(summary);
  return (
    <>
      <Description record={record} />
      <FactCard
        facts={[
          facts.region,
          ...facts.contact({ ...contact, website: record?.website ?? contact?.website }),
          facts.aliases(record?.aliases),
        ]}
      />
      {children}
    </>
  );
}
