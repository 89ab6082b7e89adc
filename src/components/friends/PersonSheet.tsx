import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Place } from '../../../domain/friends/calls';
import type { Person } from '../../../domain/friends/friendship';
import { useAccount } from '../../context/AccountContext';
import { usePersonActions, type PersonAction } from '../../hooks/friends/usePersonActions';
import type { IconName } from '../../platform/Icon';
import { colors } from '../../theme';
import { Avatar, ListRow, OptionRow, Sheet } from '../common';

const ICONS: Record<PersonAction, IconName> = {
  add: 'person-add-outline',
  accept: 'checkmark-circle-outline',
  decline: 'close-circle-outline',
  cancel: 'close-circle-outline',
  remove: 'person-remove-outline',
  block: 'ban-outline',
  unblock: 'lock-open-outline',
};

interface Props {
  /** Where the user met them, which allows a friend request without their code. */
  place?: Place;
  onClose: () => void;
  /** More `OptionRow`s. */
  children?: ReactNode;
}

/** Open while there is a `person`, other than the user. */
export function PersonSheet({ person, ...props }: Props & { person: Person | undefined }) {
  const { uid } = useAccount();
  return person && person.id !== uid ? (
    <OpenPersonSheet key={person.id} person={person} {...props} />
  ) : null;
}

function OpenPersonSheet({ person, place, onClose, children }: Props & { person: Person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { standing, offered, perform } = usePersonActions(person, place, onClose);

  function report() {
    onClose();
    navigation.navigate('ReportUser', { id: person.id, name: person.name });
  }

  return (
    <Sheet visible layout="flush" title={person.name} onClose={onClose}>
      <ListRow
        leading={<Avatar name={person.name} />}
        title={t(`friends.relation.${standing}`)}
        trailing={
          perform.busy && (
            <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />
          )
        }
      />
      {offered.map((action) => (
        <OptionRow
          key={action}
          icon={ICONS[action]}
          title={t(action === 'add' ? 'friends.add.title' : `friends.person.${action}`)}
          danger={action === 'block'}
          onPress={() => perform.run(action)}
        />
      ))}
      <OptionRow danger icon="flag-outline" title={t('friends.report.title')} onPress={report} />
      {children}
    </Sheet>
  );
}
