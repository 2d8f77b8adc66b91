export const months = {} as const;
