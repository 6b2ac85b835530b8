export * from "./amenities.validator";
export * from "./auth.validator";
export * from "./claims.validator";
export * from "./constants";
export * from "./errors.validator";
export * from "./events.validator";
export * from "./geography.validator";
export * from "./limits";
export * from "./line-breaks";
export * from "./opening-hours.validator";
export * from "./primitives.validator";
export * from "./ratings.validator";
export * from "./reports.validator";
export * from "./service-info.validator";
export * from "./users.validator";
export * from "./venue-details.validator";
export * from "./venues.validator";
export * from "./wine-search.validator";
export * from "./wines.validator";

// `export *` evaluates a module at once, so the app would evaluate these at a guest's start.
export {
  adminClaimPageSchema,
  adminCountsSchema,
  adminRatingPageSchema,
  adminRatingQuerySchema,
  adminRatingSchema,
  adminReportPageSchema,
  adminUserPageSchema,
  adminUserSchema,
  adminVenuePageSchema,
  adminVenueQuerySchema,
  adminVenueSchema,
  approveClaimQuerySchema,
  createVenueSchema,
  moderateRatingSchema,
  reassignClaimSchema,
  rejectClaimSchema,
  updateSuspensionSchema,
  venueDecisionSchema,
  venueIdListSchema,
  venueStatusChangeSchema,
  type AdminClaim,
  type AdminCounts,
  type AdminRating,
  type AdminRatingQuery,
  type AdminReport,
  type AdminUser,
  type AdminVenue,
  type AdminVenueQuery,
  type CreateVenueInput,
  type ModerateRatingInput,
  type ModerateRatingRequest,
  type RejectClaimInput,
  type SimilarVenue,
  type VenueDecision,
  type VenueIdList,
  type VenueStatusChange,
} from "./admin.validator";
export {
  CONFIRMATION_PERIOD_DAYS,
  listingStateSchema,
  operatorReplySchema,
  operatorVenueListSchema,
  operatorVenueSchema,
  venueAudienceSchema,
  venueFeedbackSchema,
  type ListingState,
  type OperatorReplyInput,
  type OperatorVenue,
  type OperatorVenueSummary,
  type VenueAudience,
  type VenueFeedback,
} from "./operator.validator";
export {
  createInvitationSchema,
  invitationSchema,
  operatorRemovalQuerySchema,
  receivedInvitationListSchema,
  teamSchema,
  type CreateInvitationInput,
  type Invitation,
  type ReceivedInvitation,
  type Team,
  type TeamMember,
  type TeamRole,
} from "./teams.validator";
export {
  venueImportQuerySchema,
  venueImportResultSchema,
  type ImportedRow,
  type VenueImportOptions,
  type VenueImportResult,
} from "./venue-import.validator";
export {
  appliedReviewSchema,
  COLUMN_FIELDS,
  EXCLUSION_REASONS,
  QUESTION_CODES,
  wineDraftQuerySchema,
  wineDraftSchema,
  wineReviewSchema,
  type AppliedReview,
  type ColumnAssignments,
  type ColumnField,
  type DraftColumn,
  type DraftPour,
  type DraftQuestion,
  type DraftRow,
  type ExclusionReason,
  type QuestionCode,
  type ReviewedWine,
  type WineDraft,
  type WineReview,
} from "./wine-import-draft.validator";
export {
  importErrorSchema,
  rowLocationSchema,
  storedWineSchema,
  wineExportQuerySchema,
  wineImportQuerySchema,
  wineImportResultSchema,
  type ImportError,
  type RowLocation,
  type SkippedRow,
  type StoredWine,
  type WineImportQuery,
  type WineImportResult,
} from "./wine-import.validator";
