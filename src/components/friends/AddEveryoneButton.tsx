import { useTranslation } from 'react-i18next';
import type { Place } from '../../../domain/friends/calls';
import { useAddEveryone } from '../../hooks/friends/useAddEveryone';
import { Button } from '../common';

/** Draws nothing when there is nobody left to add. */
export function AddEveryoneButton({
  place,
  memberIds,
}: {
  place: Place;
  memberIds: readonly string[];
}) {
  const { t } = useTranslation();
  const { anyoneLeft, add } = useAddEveryone(place, memberIds);
  if (!anyoneLeft) return null;
  return (
    <Button
      variant="neutral"
      icon="people-outline"
      label={t('friends.add.everyone')}
      busy={add.busy}
      onPress={add.run}
    />
  );
}
