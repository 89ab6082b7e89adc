import { useTranslation } from 'react-i18next';
import type { RecordType } from '../../../../domain/catalogue/kinds';
import { fieldsOf, namesIn, pickFields, type Fields } from '../../../../domain/curation/fields';
import type { Suggestion } from '../../../../domain/curation/submissions';
import { useFieldText } from '../../../hooks/curation/useFieldText';
import { useFlaggedQuestion } from '../../../hooks/curation/useCaseDetails';
import { useLiveRecord } from '../../../hooks/curation/useLiveRecord';
import { Card, Loaded, Notice, Text } from '../../common';
import { VenueMap } from '../../near_me/VenueMap';
import { Fact, FieldFacts } from '../Fact';
import { SubmissionHead } from '../SubmissionHead';
import { Comparison } from './Comparison';
import { Verdicts, type CaseProps } from './Verdicts';

type Props = CaseProps<Suggestion>;

export function SuggestionCase(props: Props) {
  const { t } = useTranslation();
  const { targetType: type, targetId: id, comment } = props.filed;

  function particulars() {
    if (type === 'question') return id && <QuestionFlag {...props} id={id} />;
    return id ? <RecordFlag {...props} {...{ type, id }} /> : <Addition {...props} type={type} />;
  }
  return (
    <Card testID="case">
      <SubmissionHead filed={props.filed} />
      <Fact label={t('curation.moderation.comment')} value={comment} />
      {particulars()}
    </Card>
  );
}

function Addition({
  filed: { id, targetName, payload },
  onRule,
  type,
}: Props & { type: RecordType }) {
  const { t } = useTranslation();
  return (
    <>
      <FieldFacts type={type} fields={{ ...payload, name: undefined }} />
      {payload.position && <VenueMap venue={payload.position} />}
      <Verdicts
        about={{ kind: 'suggestion', id }}
        subject={targetName}
        consequence={t('curation.moderation.publishes')}
        onRule={onRule}
      />
    </>
  );
}

function RecordFlag({ filed, onRule, type, id }: Props & { type: RecordType; id: string }) {
  const { t } = useTranslation();
  const { label, lines } = useFieldText(type);
  const record = useLiveRecord(type, id);
  const names = namesIn(filed.payload);
  const seen: Fields = record.value ? pickFields(fieldsOf(record.value), names) : {};
  return (
    <>
      <Loaded from={record}>
        {({ source }) => (
          <>
            {source.includes('producer') && <Notice message={t('catalogue.source.producer')} />}
            {names.map((name) => (
              <Comparison
                key={name}
                label={label(name)}
                present={lines(name, seen)}
                proposed={lines(name, filed.payload)}
              />
            ))}
            {filed.payload.position && <VenueMap venue={filed.payload.position} />}
          </>
        )}
      </Loaded>
      <Verdicts
        about={{ kind: 'suggestion', id: filed.id, seen }}
        subject={filed.targetName}
        consequence={t(
          names.length > 0 ? 'curation.moderation.publishes' : 'curation.moderation.changesNothing',
        )}
        canApprove={!!record.value}
        onRule={onRule}
      />
    </>
  );
}

function QuestionFlag({ filed, onRule, id }: Props & { id: string }) {
  const { t } = useTranslation();
  const question = useFlaggedQuestion(id);
  return (
    <>
      <Loaded from={question}>
        {({ options, correctIndex, explanation, slug }) => (
          <>
            <Fact label={t('curation.moderation.answer')} value={options[correctIndex]} />
            <Fact
              label={t('curation.moderation.otherOptions')}
              value={options.filter((_, index) => index !== correctIndex).join('\n')}
            />
            <Text variant="secondary">{explanation}</Text>
            <Text variant="caption" selectable>
              {slug}
            </Text>
          </>
        )}
      </Loaded>
      <Verdicts
        about={{ kind: 'suggestion', id: filed.id }}
        subject={filed.targetName}
        consequence={t('curation.moderation.withdraws')}
        canApprove={!!question.value}
        onRule={onRule}
      />
    </>
  );
}
