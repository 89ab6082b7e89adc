export const tastingCalls = {};

export const tastingReasons = [] as const;
