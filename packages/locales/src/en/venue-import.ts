export const venueImport = {
  title: "Import venues",
  action: "Import",
  importValid: "Import the valid rows",
  pickFile: "Choose a file",
  pickAnother: "Choose another file",
  introduction: {
    title: "Start from your spreadsheet",
    message:
      "Use an Excel or CSV file with columns for the name, street, town and owner’s e-mail. Coordinates are optional. You’ll see a preview first.",
  },
  preview: "This is a preview. Nothing is saved or sent yet.",
  done: "The import is done. You can correct the file and import it again; nothing is added or sent twice.",
  ignoredColumns: "Columns that aren’t read: {{columns}}",
  row: "Row {{row}}",
  cellValue: "In the file",
  approximatePlace: "No pin yet; town: {{place}}",
  count: {
    created: "New venues",
    updated: "Changed",
    unchanged: "Unchanged",
    skipped: "Skipped",
    invalid: "Rows with errors, left out",
    approximate: "Not shown to guests until the pin is placed",
    invited: "Invitations",
  },
  outcome: {
    created: "New venue",
    updated: "Changed",
    unchanged: "Unchanged",
    skipped: "Skipped",
  },
  option: {
    approve: {
      title: "Approve the venues",
      description: "They all have a preservation system.",
    },
    invite: {
      title: "Invite the owners",
      description: "Each address gets one e-mail.",
    },
  },
  note: {
    hidden_venue: "This venue is hidden.",
    hidden_row: "The row is hidden in the file.",
    has_operator: "Its operator keeps its details, so the file doesn’t change them.",
    has_pending_claim: "Decide its waiting claim first.",
    incomplete_hours: "Opening hours are left out, because the row doesn’t cover all seven days.",
    missing_email: "There is no e-mail address to invite.",
    possible_duplicate: "A nearby venue has the same name. Check that this is another branch.",
  },
  error: {
    header_not_found: "No row has column titles such as Name, Street, Town and E-mail.",
    multiple_sheets: "Several sheets list venues. Keep one.",
    duplicate_column: "Another column means the same. Rename or delete one.",
    missing_column:
      "The file needs a name column and an address or town column. Latitude and longitude go together.",
    no_data_rows: "No venue follows the column titles.",
    filtered_rows: "A filter hides some rows. Clear it.",
    hidden_column: "This column is hidden. Unhide or delete it.",
    malformed_quotes: "A quotation mark isn’t closed.",
    unexpected_cell: "The row has more cells than there are column titles.",
    missing_value: "Fill in this cell.",
    invalid_value: "This value can’t be read. Correct it or clear the cell.",
    text_too_long: "This text is too long.",
    unknown_town: "We don’t know this town. Check its spelling, or add the venue’s coordinates.",
    ambiguous_town:
      "This could be more than one place. Check its spelling, and add its district, as in “Pavlov, Břeclav”, or the venue’s coordinates.",
    outside_country:
      "This position is outside the venue’s country. Latitude and longitude may be swapped.",
    conflicting_rows: "An earlier row lists the same venue.",
    multiple_matches: "This matches two stored venues. Hide or delete the duplicate.",
  },
} as const;
