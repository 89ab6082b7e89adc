export const friendsCalls = {};

export const friendsReasons = [] as const;
