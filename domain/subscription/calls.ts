export const subscriptionCalls = {};

export const subscriptionReasons = [] as const;
