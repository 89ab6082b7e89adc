export const accountCalls = {};

export const accountReasons = [] as const;
