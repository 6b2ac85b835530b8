export * from "./backend-error";
export * from "./client";
export * from "./date-format";
export * from "./day-schedule";
export * from "./distance";
export * from "./endpoint";
export * from "./glass-icon";
export * from "./legal-documents";
export * from "./list-merge";
export * from "./locale";
export * from "./memoize";
export * from "./money";
export * from "./notifications";
export * from "./number-format";
export * from "./open-status-label";
export * from "./opening-hours";
export * from "./palette";
export * from "./ratings";
export * from "./resources";
export * from "./search-text";
export * from "./sort-key";
export * from "./time-text";
export * from "./transport";
export * from "./venue-search";
export * from "./wine-identity";
export * from "./wine-labels";
export * from "./wine-list";
export * from "./wine-search/query-price";
export * from "./wine-search/wine-filter";
export * from "./wine-search/wine-order";
export * from "./wine-vocabulary/wine-terms";
export * from "./zoned-time";

// `export *` evaluates a module at once, so the app would evaluate this one at a guest's start.
export {
  completePours,
  convertDraftRow,
  formatColumnAssignments,
  listMissingValues,
  parseColumnAssignments,
} from "./wine-import-draft";
