import { useTranslation } from 'react-i18next';
import type { Report } from '../../../../domain/friends/report';
import { useFormat } from '../../../hooks/common/useFormat';
import { useReportedPerson } from '../../../hooks/curation/useCaseDetails';
import { Card, Loaded, Notice } from '../../common';
import { PersonRow } from '../../friends';
import { Fact } from '../Fact';
import { Verdicts, type CaseProps } from './Verdicts';

export function ReportCase({
  filed: { id, targetName, targetUserId, reason, details, createdAt },
  onRule,
}: CaseProps<Report>) {
  const { t } = useTranslation();
  const format = useFormat();
  const person = useReportedPerson(id);
  const name = person.value?.name ?? targetName;
  return (
    <Card testID="case">
      <PersonRow
        inset
        person={{ id: targetUserId, name }}
        subtitle={`${t(`friends.report.reason.${reason}`)} · ${format.date(createdAt)}`}
      />
      {name !== targetName && (
        <Fact label={t('curation.moderation.reportedAs')} value={targetName} />
      )}
      <Fact label={t('curation.moderation.comment')} value={details} />
      <Loaded from={person}>
        {({ upheld, suspended }) => (
          <>
            <Fact label={t('curation.moderation.upheldBefore')} value={format.number(upheld)} />
            {suspended && <Notice message={t('common.errors.suspended')} />}
          </>
        )}
      </Loaded>
      <Verdicts
        about={{ kind: 'report', id }}
        subject={name}
        approveLabel={t('curation.moderation.uphold')}
        extraStep={t('curation.moderation.suspend')}
        canApprove={!!person.value}
        onRule={onRule}
      />
    </Card>
  );
}
