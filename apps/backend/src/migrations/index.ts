import type { Migration } from "kysely";
import * as createVenues from "./001_create_venues";
import * as createUsers from "./002_create_users";
import * as createVenueLinks from "./003_create_venue_links";
import * as createRatings from "./004_create_ratings";
import * as createModeration from "./005_create_moderation";
import * as addSubmittedVenue from "./006_add_submitted_venue";
import * as indexVenueNames from "./007_index_venue_names";
import * as addCatalogColumns from "./008_add_catalog_columns";
import * as versionDerivedData from "./009_version_derived_data";
import * as addWineAttributes from "./010_add_wine_attributes";
import * as indexWineFilters from "./011_index_wine_filters";
import * as trackNotifications from "./012_track_notifications";
import * as addNextEvents from "./013_add_next_events";
import * as addInputHash from "./014_add_input_hash";
import * as addRatingFlags from "./015_add_rating_flags";
import * as createImportHistories from "./016_create_import_histories";
import * as addListingState from "./017_add_listing_state";
import * as createInvitationsAndNotices from "./018_create_invitations_and_notices";
import * as addVenueSearchText from "./019_add_venue_search_text";
import * as addAmenities from "./020_add_amenities";
import * as addVenueTowns from "./021_add_venue_towns";

/** Imported statically so that the bundled build contains them. */
export const MIGRATIONS: Record<string, Migration> = {
  "001_create_venues": createVenues,
  "002_create_users": createUsers,
  "003_create_venue_links": createVenueLinks,
  "004_create_ratings": createRatings,
  "005_create_moderation": createModeration,
  "006_add_submitted_venue": addSubmittedVenue,
  "007_index_venue_names": indexVenueNames,
  "008_add_catalog_columns": addCatalogColumns,
  "009_version_derived_data": versionDerivedData,
  "010_add_wine_attributes": addWineAttributes,
  "011_index_wine_filters": indexWineFilters,
  "012_track_notifications": trackNotifications,
  "013_add_next_events": addNextEvents,
  "014_add_input_hash": addInputHash,
  "015_add_rating_flags": addRatingFlags,
  "016_create_import_histories": createImportHistories,
  "017_add_listing_state": addListingState,
  "018_create_invitations_and_notices": createInvitationsAndNotices,
  "019_add_venue_search_text": addVenueSearchText,
  "020_add_amenities": addAmenities,
  "021_add_venue_towns": addVenueTowns,
};
