import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal } from '../../../domain/calls/refusal';
import { readCode } from '../../../domain/codes';
import type { Teammate } from '../../../domain/curation/team';
import { call } from '../../api/call';
import { useAccount } from '../../context/AccountContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useAction } from '../common/useAction';
import { useFetched } from '../common/useFetched';

export function useTeammates(producerId: string) {
  const { t } = useTranslation();
  return useFetched(
    useCallback(async () => {
      const team = await call('listTeam', { producerId });
      return team.map((teammate) => ({
        ...teammate,
        name: teammate.name || t('curation.team.member'),
      }));
    }, [producerId, t]),
  );
}

export function useTeam(producerId: string) {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const { confirm } = useFeedback();
  const team = useTeammates(producerId);
  const [typedCode, setTypedCode] = useState('');

  const add = useAction(
    async () => {
      const code = readCode('friend', typedCode);
      if (!code) throw new Refusal('friends.errors.unknownCode');
      await call('addTeammate', { producerId, code });
      setTypedCode('');
      team.retry();
    },
    { inline: true },
  );

  const remove = useAction(async ({ id, name }: Teammate) => {
    const leaving = id === uid;
    const sure = await confirm({
      title: leaving ? t('curation.team.leaveTitle') : t('curation.team.removeTitle', { name }),
      confirmLabel: t(leaving ? 'curation.team.leave' : 'common.remove'),
      danger: true,
    });
    if (!sure) return;
    await call('removeTeammate', { producerId, userId: id });
    if (!leaving) team.retry();
  });

  function typeCode(text: string) {
    add.clearError();
    setTypedCode(text);
  }
  return { uid, team, typedCode, typeCode, add, remove };
}
