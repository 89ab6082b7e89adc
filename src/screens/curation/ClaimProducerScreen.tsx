import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Producer } from '../../../domain/catalogue/records';
import { MAX_CLAIM_LINE_LENGTH, MAX_COMMENT_LENGTH } from '../../../domain/curation/submissions';
import { Card, EmptyState, FormField, Screen, Text } from '../../components/common';
import { AwaitedForm, FormScreen } from '../../components/curation/FormScreen';
import { Subject } from '../../components/curation/Subject';
import { useClaimForm } from '../../hooks/curation/useClaimForm';
import { useLiveRecord } from '../../hooks/curation/useLiveRecord';
import { useMyClaims, useMySeats } from '../../hooks/curation/useMine';
import type { ScreenProps } from '../../navigation/types';

export function ClaimProducerScreen({
  navigation,
  route: {
    params: { id },
  },
}: ScreenProps<'ClaimProducer'>) {
  const { t } = useTranslation();
  const title = t('catalogue.page.claim');
  const producer = useLiveRecord('producer', id);
  const seats = useMySeats();
  const claims = useMyClaims();

  // Settled once: the claim being sent must not take the form away before it has closed.
  const [standing, setStanding] = useState<'owner' | 'waiting' | 'none'>();
  if (!standing && seats.value && claims.value) {
    const isOwner = seats.value.some((seat) => seat.producerId === id && seat.isOwner);
    const waiting = claims.value.some(
      ({ targetId, state }) => targetId === id && state === 'pending',
    );
    setStanding(isOwner ? 'owner' : waiting ? 'waiting' : 'none');
  }

  if (!standing) return <AwaitedForm title={title} from={seats.value ? claims : seats} />;
  if (!producer.value) return <AwaitedForm title={title} from={producer} />;
  if (standing === 'none') return <ClaimForm title={title} producer={producer.value} />;
  return (
    <Screen closes title={title}>
      <EmptyState
        icon={standing === 'owner' ? 'storefront-outline' : 'time-outline'}
        title={producer.value.name}
        hint={t(standing === 'owner' ? 'curation.claim.yours' : 'curation.errors.alreadyClaimed')}
        action={
          standing === 'owner'
            ? {
                label: t('profile.contribute.console'),
                onPress: () => navigation.replace('ManageProducer', { id }),
              }
            : undefined
        }
      />
    </Screen>
  );
}

function ClaimForm({ title, producer: { id, name, kind } }: { title: string; producer: Producer }) {
  const { t } = useTranslation();
  const { control, submitting } = useClaimForm(id);
  return (
    <FormScreen title={title} submitting={submitting}>
      <Card>
        <Subject type="producer" id={id} name={name} caption={t(`common.kind.${kind}`)} />
        <Text variant="secondary" color="body">
          {t('curation.claim.offer')}
        </Text>
      </Card>
      <FormField
        control={control}
        name="role"
        label={t('curation.claim.role')}
        maxLength={MAX_CLAIM_LINE_LENGTH}
      />
      <FormField
        control={control}
        name="contact"
        label={t('curation.claim.contact')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_CLAIM_LINE_LENGTH}
      />
      <FormField
        multiline
        control={control}
        name="evidence"
        label={t('curation.claim.evidence')}
        hint={t('curation.claim.evidenceHint')}
        maxLength={MAX_COMMENT_LENGTH}
      />
    </FormScreen>
  );
}
