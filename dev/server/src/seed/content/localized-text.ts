import type { Language } from "@decivino/validators";

export type LocalizedText = Record<Language, string>;
