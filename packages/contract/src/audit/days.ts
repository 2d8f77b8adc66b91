export const dayActions = {} as const;
