export const depth = {} as const;
