export const wineImport = {} as const;
