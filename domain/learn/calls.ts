export const learnCalls = {};

export const learnReasons = [] as const;
