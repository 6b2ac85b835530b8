import type { SheetRow } from "../extraction/sheet";
import { groupItems } from "../group-items";
import { isColumnHidden } from "../hidden-cells";
import type { Column, ImportReport } from "../import-report";
import { createKeywordMap, normalizeColumnTitle } from "../normalization/keywords";

const TITLES_BY_FIELD = {
  name: "name, venue, venue name, nazev, nazev podniku, jmeno, podnik, nazwa, nazwa lokalu, lokal",
  address: "address, adresa, adres",
  lat: "lat, latitude, sirka, zemepisna sirka, szerokosc, szerokosc geograficzna",
  lng: "lng, lon, long, longitude, delka, zemepisna delka, dlugosc, dlugosc geograficzna",
  country: "country, country code, zeme, stat, kraj, panstwo",
  phone: "phone, phone number, telephone, tel, telefon",
  website: "website, web site, web, www, url, webove stranky, strona, strona www",
  description: "description, popis, opis",
  sunday: "sunday, sun, nedele, ne, niedziela, niedz, nd",
  monday: "monday, mon, pondeli, po, poniedzialek, pon, pn",
  tuesday: "tuesday, tue, utery, ut, wtorek, wt",
  wednesday: "wednesday, wed, streda, st, sroda, sr",
  thursday: "thursday, thu, ctvrtek, ct, czwartek, czw",
  friday: "friday, fri, patek, pa, piatek, pt",
  saturday: "saturday, sat, sobota, so, sob",
};
type VenueField = keyof typeof TITLES_BY_FIELD;

const FIELD_BY_TITLE = createKeywordMap(TITLES_BY_FIELD);

export const REQUIRED_VENUE_FIELDS = ["name", "address", "lat", "lng", "country"] as const;

/** The index of each field is its weekday number. */
export const WEEKDAY_FIELDS = [
  "sunday",
  "monday",
  "tuesday",
  "wednesday",
  "thursday",
  "friday",
  "saturday",
] as const;

export type VenueLayout = Partial<Record<VenueField, Column>>;

export function findVenueField(title: string): VenueField | undefined {
  return FIELD_BY_TITLE.get(normalizeColumnTitle(title));
}

export function createVenueLayout(header: SheetRow, report: ImportReport): VenueLayout {
  const columns = header.cells.flatMap((title, index) =>
    title ? { index, title, field: findVenueField(title) } : [],
  );
  const layout: VenueLayout = {};
  for (const group of groupItems(columns, ({ field, title }) => field ?? title).values()) {
    const [column] = group;
    if (column.field) layout[column.field] = report.requireSingleColumn(header, group);
    else report.addIgnoredColumn(column);
  }
  for (const field of REQUIRED_VENUE_FIELDS.filter((field) => !layout[field])) {
    report.addError(header, { code: "missing_column", message: `column ${field} is required` });
  }
  for (const column of columns.filter((column) => isColumnHidden(header, column))) {
    if (!column.field || REQUIRED_VENUE_FIELDS.some((field) => field === column.field)) continue;
    const message = "column is hidden; unhide it to publish its values, or delete it";
    report.addError(header, { code: "hidden_column", column, message });
  }
  return layout;
}
