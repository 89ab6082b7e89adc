import type { ReactNode } from 'react';
import type { QuizSource } from '../../../domain/learn/calls';
import { useStartedQuiz } from '../../hooks/learn/useAttempt';
import { Loaded, Screen } from '../common';
import { AttemptView } from './AttemptView';

interface Props {
  /** Read once, when the player opens. */
  source: QuizSource;
  title: string;
  action?: ReactNode;
  /** Shown when the source has nothing to ask. */
  empty?: ReactNode;
  onPlayAgain?: () => void;
}

export function QuizPlayer({ source, title, action, empty, onPlayAgain }: Props) {
  const started = useStartedQuiz(source);
  const header = { closes: true, title, action };
  if (started.value)
    return <AttemptView started={started.value} header={header} onPlayAgain={onPlayAgain} />;
  return (
    <Screen {...header}>
      <Loaded from={started}>{() => empty}</Loaded>
    </Screen>
  );
}
