import { useCallback, useEffect, useState } from 'react';
import { reasonOf } from '../../../domain/calls/refusal';
import { withMarked, type Play } from '../../../domain/learn/attempts';
import type { Choice, QuizSource } from '../../../domain/learn/calls';
import { SECOND } from '../../../domain/time';
import { call } from '../../api/call';
import { haptics } from '../../platform/haptics';
import { storedUnmarkedChoices } from '../../storage/learn';
import { useFetched } from '../common/useFetched';
import { useOwnStored } from '../common/useOwnStored';

const MARKING_TIMEOUT = 10 * SECOND;
const NO_CHOICES: Choice[] = [];

/** Starts the quiz first given, or returns to it. */
export function useStartedQuiz(source: QuizSource) {
  const [start] = useState(() => () => call('startQuiz', source));
  return useFetched(start);
}

/** The choice that awaits its mark in this attempt. It is kept on the phone, so a restart loses nothing. */
function useUnmarkedChoice(attemptId: string) {
  const [choices, change, loaded] = useOwnStored(storedUnmarkedChoices, NO_CHOICES);
  const forget = useCallback(
    (choice: Choice) => change((all) => all.filter((each) => each !== choice)),
    [change],
  );
  const keep = (choice: Choice) =>
    change((all) => (all.some((each) => each.attemptId === attemptId) ? all : [...all, choice]));

  // One left in another quiz, such as yesterday's daily, is sent along too.
  const leftOver = choices.find((choice) => choice.attemptId !== attemptId);
  useFetched(
    useCallback(async () => {
      if (!leftOver) return;
      await call('answerQuestion', leftOver).catch((error: unknown) => {
        if (reasonOf(error) !== 'common.errors.notFound') throw error;
      });
      await forget(leftOver);
    }, [forget, leftOver]),
  );

  return {
    unmarked: choices.find((choice) => choice.attemptId === attemptId),
    loaded,
    keep,
    forget,
  };
}

function useExamClock(msLeft: number | null) {
  const [endsAt] = useState(() => (msLeft === null ? undefined : Date.now() + msLeft));
  const [timeUp, setTimeUp] = useState(msLeft === 0);
  useEffect(() => {
    if (endsAt === undefined) return;
    // Not one long timer, which would stand still while the app is in the background.
    const timer = setInterval(() => setTimeUp(Date.now() >= endsAt), SECOND / 2);
    return () => clearInterval(timer);
  }, [endsAt]);
  return { endsAt, timeUp };
}

export function useAttempt(started: Play) {
  const { attemptId } = started;
  const [play, setPlay] = useState(started);
  const [index, setIndex] = useState(started.marks.length);
  const { unmarked, loaded, keep, forget } = useUnmarkedChoice(attemptId);
  const { endsAt, timeUp } = useExamClock(started.msLeft);
  const mustHandIn = timeUp && loaded && !unmarked && !play.finished;

  const delivery = useFetched(
    useCallback(async () => {
      if (unmarked) {
        const marked = await call('answerQuestion', unmarked, MARKING_TIMEOUT);
        setPlay((before) => withMarked(before, marked, unmarked.questionId));
        await forget(unmarked);
      } else if (mustHandIn) {
        const marked = await call('handInExam', { attemptId }, MARKING_TIMEOUT);
        setPlay((before) => withMarked(before, marked));
      }
    }, [attemptId, forget, mustHandIn, unmarked]),
  );

  const mark = play.marks[index];
  const question = play.finished && !mark ? undefined : play.questions[index];
  return {
    play,
    index,
    /** Undefined once only the summary is left. */
    question,
    mark,
    chosen: mark?.chosen ?? (unmarked?.questionId === question?.id ? unmarked?.chosen : undefined),
    endsAt: play.finished ? undefined : endsAt,
    timeUp,
    delivery,
    choose(chosen: number) {
      if (!question) return;
      haptics.select();
      void keep({ attemptId, questionId: question.id, chosen });
    },
    next: () => setIndex(play.marks.length),
  };
}
