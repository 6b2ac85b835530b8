export const wineSearch = {} as const;
