import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Fields } from '../../../domain/curation/fields';
import type { Verdict } from '../../../domain/curation/submissions';
import { call } from '../../api/call';
import {
  watchWaitingClaims,
  watchWaitingReports,
  watchWaitingSuggestions,
} from '../../api/curation';
import { useFeedback } from '../../context/FeedbackContext';
import { useAction } from '../common/useAction';
import { useLive } from '../common/useLive';

export const useQueues = () => ({
  additions: useLive(useMemo(() => watchWaitingSuggestions('addition'), [])),
  flags: useLive(useMemo(() => watchWaitingSuggestions('flag'), [])),
  claims: useLive(useMemo(() => watchWaitingClaims(), [])),
  reports: useLive(useMemo(() => watchWaitingReports(), [])),
});

/** A verdict that waits for its moderator to confirm it. */
export interface Ruling {
  about: { kind: 'suggestion' | 'claim' | 'report'; id: string; seen?: Fields };
  verdict: Verdict;
  /** The verb on the button that began it. */
  label: string;
  subject: string;
  consequence?: string;
  /** What the moderator may add to an approval: replacing a team, or suspending an account. */
  extraStep?: string;
}

function send({ about: { kind, id, seen }, verdict }: Ruling, reply: string, extraStep: boolean) {
  switch (kind) {
    case 'suggestion':
      return call('decideSuggestion', { id, verdict, reply, seen });
    case 'claim':
      return call('decideClaim', { id, verdict, reply, replaceTeam: extraStep });
    case 'report':
      return call('decideReport', { id, verdict, suspend: extraStep });
  }
}

export function useRuling() {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [ruling, setRuling] = useState<Ruling>();
  // Kept for each case, so a sheet closed by accident loses no typing.
  const [replies, setReplies] = useState<Record<string, string>>({});
  const [withExtraStep, setWithExtraStep] = useState(false);
  const reply = (ruling && replies[ruling.about.id]) ?? '';

  const confirm = useAction(
    async () => {
      if (!ruling) return;
      await send(ruling, reply, withExtraStep);
      setRuling((current) => (current === ruling ? undefined : current));
      toast(t(`curation.state.${ruling.verdict}`));
    },
    { inline: true },
  );

  function begin(next: Ruling) {
    confirm.clearError();
    setWithExtraStep(false);
    setRuling(next);
  }
  const close = () => setRuling(undefined);
  const setReply = (text: string) => ruling && setReplies({ ...replies, [ruling.about.id]: text });

  return { ruling, begin, close, confirm, reply, setReply, withExtraStep, setWithExtraStep };
}
