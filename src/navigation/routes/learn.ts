import type { Screens } from '../types';

export type LearnParams = {
  Quiz: { id: string };
  JoinRoom: { code?: string } | undefined;
  Challenge: { id: string };
};

export const learnScreens: Screens<LearnParams> = {};
