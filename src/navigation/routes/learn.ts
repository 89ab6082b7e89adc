import { ChallengeScreen } from '../../screens/learn/ChallengeScreen';
import { ChallengesScreen } from '../../screens/learn/ChallengesScreen';
import { InsightsScreen } from '../../screens/learn/InsightsScreen';
import { JoinRoomScreen } from '../../screens/learn/JoinRoomScreen';
import { MistakesScreen } from '../../screens/learn/MistakesScreen';
import { NewChallengeScreen } from '../../screens/learn/NewChallengeScreen';
import { PlayChallengeScreen } from '../../screens/learn/PlayChallengeScreen';
import { QuizScreen } from '../../screens/learn/QuizScreen';
import { RoomScreen } from '../../screens/learn/RoomScreen';
import type { Screens } from '../types';

export type LearnParams = {
  Quiz: { id: string };
  Mistakes: undefined;
  Insights: undefined;
  JoinRoom: { code?: string } | undefined;
  Room: { id: string };
  Challenges: undefined;
  NewChallenge: undefined;
  Challenge: { id: string };
  PlayChallenge: { id: string };
};

export const learnScreens: Screens<LearnParams> = {
  Quiz: QuizScreen,
  Mistakes: MistakesScreen,
  Insights: InsightsScreen,
  JoinRoom: JoinRoomScreen,
  Room: RoomScreen,
  Challenges: ChallengesScreen,
  NewChallenge: NewChallengeScreen,
  Challenge: ChallengeScreen,
  PlayChallenge: PlayChallengeScreen,
};
