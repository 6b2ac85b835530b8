export const wineImport = {
  title: "Import wine list",
  introduction:
    "Use the Excel or CSV file you already keep. You’ll see every change before it’s saved.",
  requirements:
    "A new wine needs a name, colour, glass size and price. Producer, vintage, description and more glass sizes are optional.",
  example: {
    header: { name: "Name", colour: "Colour", volume: "Glass", price: "Price" },
    white: { name: "Riesling", colour: "white", volume: "125 ml", price: "€6.50" },
    red: { name: "Pinot Noir", colour: "red", volume: "125 ml", price: "€8" },
  },
  pickFile: "Choose a file",
  paste: {
    title: "Paste cells",
    label: "Copied cells",
    hint: "Copy the cells together with their column titles.",
    submit: "Show preview",
    sourceName: "Pasted cells",
  },
  downloads: "Downloads",
  export: {
    title: "Export the current list",
    description: "Edit it in Excel and import it again",
    fileName: "wine-list.csv",
  },
  template: {
    title: "Get a template",
    description: "Every column, with three example wines",
    fileName: "wine-list-template.csv",
  },
  preview: {
    title: "Check the import",
    deactivateMissing_one: "Take {{count}} missing wine off the list",
    deactivateMissing_other: "Take {{count}} missing wines off the list",
    deactivateHint: "Ratings are kept for when a wine returns.",
    missingKept: "Not in the spreadsheet. Guests will still see them.",
    missingDeactivated: "Not in the spreadsheet. Guests will no longer see them.",
    skippedRowCount_one: "{{count}} row was skipped.",
    skippedRowCount_other: "{{count}} rows were skipped.",
    skippedRowsHint:
      "Hidden rows and sheets, notes, totals and wines without a glass price aren’t imported.",
    ignoredColumns: "Hidden or unknown columns, not imported: {{columns}}",
    apply_one: "Save {{count}} change",
    apply_other: "Save {{count}} changes",
    confirmUnchanged: "Confirm the list is current",
  },
  group: {
    updated: "Changed",
    created: "New",
    missing: "Missing",
    unchanged: "Unchanged",
    skippedRows: "Skipped rows",
  },
  field: {
    status: "Status",
    active: "On the list",
    inactive: "Off the list",
    standardGlass: "Standard glass",
    description: "Description",
    removed: "Removed",
  },
  imported: "Your wine list is up to date.",
  location: { sheet: "Sheet {{sheet}}", row: "Row {{row}}", column: "Column “{{column}}”" },
  errors: {
    summary_one: "Nothing was saved. Fix {{count}} problem and try again.",
    summary_other: "Nothing was saved. Fix {{count}} problems and try again.",
    truncated: "Only the first {{shownCount}} are shown.",
    pickAgain: "Choose the corrected file",
    editCells: "Edit the pasted cells",
  },
  fileError: {
    tooLarge:
      "That file is too large. Copy just the wine list into a new one, of up to 5 MB and 10,000 rows.",
    unsupported:
      "We can’t read that file. Save it as an Excel workbook (.xlsx) without a password, or as CSV.",
    tooManyWines: "A venue can have at most {{limit}} wines, including those off the list.",
  },
  errorCode: {
    header_not_found:
      "We found no column titles. Add a row such as Name, Colour, Glass, Price above the wines.",
    multiple_sheets:
      "Several sheets hold a wine list ({{value}}). Keep only the current one, or paste its cells.",
    duplicate_column: "This column means the same as “{{value}}”. Rename or remove one of them.",
    missing_column: "A required column is missing.",
    no_data_rows:
      "There is no wine with a glass price under the column titles. Hidden rows and sheets aren’t imported.",
    filtered_rows:
      "A filter hides some rows, so we can’t tell whether you offer those wines. Clear the filter and save the file, or paste only the cells you want.",
    hidden_column: "This column is hidden. Unhide it if guests may see it.",
    malformed_quotes:
      "A quotation mark is unclosed or out of place. Remove it, or use an Excel workbook.",
    unexpected_cell:
      "“{{value}}” is beyond the last column. Put any value that contains a comma in quotation marks.",
    ambiguous_section:
      "Are the wines under “{{value}}” sparkling? Say so in this heading, or remove the empty sparkling section above it.",
    missing_value: "This cell must be filled in.",
    missing_colour:
      "A new wine needs a colour: white, rosé, orange or red. Give it in a Colour column or a section heading.",
    missing_volume:
      "The price has no glass size. Give it in a Volume column or in the price’s title, such as “Price 125 ml”.",
    missing_price: "The glass price is missing.",
    invalid_value: "We can’t read “{{value}}”. Type the cell again.",
    text_too_long: "The text is too long. Shorten it.",
    invalid_vintage: "“{{value}}” isn’t a vintage. Use a four-digit year or NV.",
    invalid_colour: "“{{value}}” isn’t a colour we know. Use white, rosé, orange or red.",
    invalid_boolean: "Use yes or no instead of “{{value}}”.",
    invalid_volume: "“{{value}}” isn’t a glass size. Write it like 150 ml or 0.15 l.",
    ambiguous_volume: "Add a unit to “{{value}}”: ml, cl, dl or l.",
    volume_is_date:
      "Excel seems to have turned a fraction into the date {{value}}. Type it with a unit, such as 1/8 l.",
    invalid_price: "“{{value}}” isn’t a price. Use one amount with at most two decimals.",
    price_count_mismatch:
      "“{{value}}” needs one price for each size, separated by slashes. Put a dash for a size you don’t sell.",
    ambiguous_price:
      "“{{value}}” can be read two ways. Write it with no thousands separator and at most two decimals.",
    ambiguous_merged_price:
      "Is “{{value}}” another wine at the merged price? If so, give it its own price. If not, move the text to the Description column of the row above.",
    invalid_currency: "The currency in “{{value}}” isn’t supported. Use CZK, EUR or PLN.",
    conflicting_currency: "This wine has prices in two currencies ({{value}}). Use one.",
    conflicting_rows:
      "Row {{value}} lists the same wine with another description or availability. Make them agree, or change the name.",
    duplicate_pour: "Row {{value}} already has a price for this wine and glass size.",
    too_many_pours: "A wine can have at most four glass sizes.",
    multiple_matches:
      "“{{value}}” matches several of your wines. Add the producer, vintage or colour, or have exactly one of the duplicates on the list.",
  },
} as const;
