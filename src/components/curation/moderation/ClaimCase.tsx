import { useTranslation } from 'react-i18next';
import type { Claim } from '../../../../domain/curation/submissions';
import { useLiveRecord } from '../../../hooks/curation/useLiveRecord';
import { useTeammates } from '../../../hooks/curation/useTeam';
import { Card, Loaded } from '../../common';
import { Fact } from '../Fact';
import { SubmissionHead } from '../SubmissionHead';
import { Comparison } from './Comparison';
import { Verdicts, type CaseProps } from './Verdicts';

export function ClaimCase({ filed, onRule }: CaseProps<Claim>) {
  const { t } = useTranslation();
  const producer = useLiveRecord('producer', filed.targetId);
  const team = useTeammates(filed.targetId);
  const names = team.value?.map(({ name }) => name) ?? [];
  return (
    <Card testID="case">
      <SubmissionHead filed={filed} />
      <Fact label={t('curation.claim.role')} value={filed.role} />
      <Fact label={t('curation.claim.contact')} value={filed.contact} />
      <Fact label={t('curation.claim.evidence')} value={filed.evidence} />
      <Fact label={t('curation.moderation.listedWebsite')} value={producer.value?.website} />
      <Loaded from={team}>
        {() => (
          <Comparison
            label={t('curation.team.title')}
            present={names}
            proposed={[...names, filed.authorName]}
          />
        )}
      </Loaded>
      <Verdicts
        about={{ kind: 'claim', id: filed.id }}
        subject={filed.targetName}
        consequence={t('curation.team.hint')}
        extraStep={names.length > 0 ? t('curation.moderation.replaceTeam') : undefined}
        canApprove={!!team.value}
        onRule={onRule}
      />
    </Card>
  );
}
