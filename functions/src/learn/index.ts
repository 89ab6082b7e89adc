import type { learnCalls } from '../../../domain/learn/calls';
import type { Feature } from '../shared/feature';
import { createChallenge, leaveChallenge, settleChallenge, sweepChallenges } from './challenges';
import { answerQuestion, handInExam } from './marking';
import { createRoom, endRoom, sweepRooms } from './rooms/lifecycle';
import { joinRoom, leaveRoom } from './rooms/membership';
import { closeRound, openRound } from './rooms/rounds';
import { startQuiz } from './startQuiz';
import { erasePlayer, exportLearning, renamePlayer, separatePlayers } from './userData';
import { writeFeedback } from './writeFeedback';

export const learn: Feature<typeof learnCalls> = {
  handlers: {
    startQuiz,
    answerQuestion,
    handInExam,
    writeFeedback,
    createRoom,
    joinRoom,
    leaveRoom,
    endRoom,
    openRound,
    closeRound,
    createChallenge,
    leaveChallenge,
    settleChallenge,
  },
  async sweep(now) {
    await Promise.all([sweepRooms(now), sweepChallenges(now)]);
  },
  eraseUser: erasePlayer,
  exportUser: exportLearning,
  onRename: renamePlayer,
  onBlock: separatePlayers,
};
