export const selfie = {} as const;
