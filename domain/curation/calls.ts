export const curationCalls = {};

export const curationReasons = [] as const;
