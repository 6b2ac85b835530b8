export const wine = {} as const;
