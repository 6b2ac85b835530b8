import type { ImportError } from "@decivino/validators";
import { groupItems } from "../../group-items";
import { getCell, type Column, type SheetRow } from "../extraction/sheet";
import { findCountry } from "../normalization/country";
import { createKeywordMap, normalizeColumnTitle } from "../normalization/keywords";
import { createExcerpt } from "../normalization/text";
import { addError } from "./import-error";

const TITLES_BY_FIELD = {
  name: `venue, venue name, business name, nazev podniku, nazev provozovny, podnik, provozovna,
    nazwa lokalu`,
  address: "address, full address, adresa, adresa provozovny, adres, adres lokalu",
  street: `street, street address, address 1, address line 1, addr street, ulice, ulice a cislo,
    ulice a c p, ulica, ulica i numer, ulica i nr`,
  houseNumber: `house number, street number, addr housenumber, cislo popisne, cislo domu, c p, cp,
    nr domu, numer domu, nr budynku, numer budynku`,
  addressDetail: "address 2, address line 2",
  postcode: "postcode, post code, postal code, zip, zip code, addr postcode, psc, kod pocztowy",
  town: "town, city, locality, addr city, mesto, obec, miasto, miejscowosc",
  region: "region, state province, province, wojewodztwo",
  country: "country, country code, zeme, stat, panstwo",
  lat: "lat, latitude, sirka, zemepisna sirka, szerokosc, szerokosc geograficzna",
  lng: "lng, lon, long, longitude, delka, zemepisna delka, dlugosc, dlugosc geograficzna",
  email: "owner email, email majitele, email provozovatele, email wlasciciela",
  phone: `phone, phone 1, phone number, telephone, tel, telefon, telefon 1, telefonni cislo,
    numer telefonu, nr telefonu`,
  website: `website, website url, web site, web, www, url, webove stranky, strona, strona www,
    strona internetowa`,
  description: "description, popis, opis",
  sunday: "sunday, sun, nedele, ne, niedziela, niedz, nd",
  monday: "monday, mon, pondeli, po, poniedzialek, pon, pn",
  tuesday: "tuesday, tue, utery, ut, wtorek, wt",
  wednesday: "wednesday, wed, streda, st, sroda, sr",
  thursday: "thursday, thu, ctvrtek, ct, czwartek, czw",
  friday: "friday, fri, patek, pa, piatek, pt",
  saturday: "saturday, sat, sobota, so, sob",
};
export type VenueField = keyof typeof TITLES_BY_FIELD;

/** A field takes its column from the first map that names one: beside "Podnik", "Jméno" is a person. */
const FIELD_BY_TITLE_MAPS: ReadonlyMap<string, VenueField>[] = [
  createKeywordMap(TITLES_BY_FIELD),
  createKeywordMap({
    name: "name, nazev, nazwa",
    email: `email, email 1, mail, email address, contact email, emailova adresa, kontaktni email,
      adres email`,
    phone: "mobile, mobil, komorka",
    region: "kraj",
  }),
  createKeywordMap({
    name: "company, company name, firma, nazev firmy, nazwa firmy, lokal",
    region: "county, okres, powiat",
  }),
  createKeywordMap({ name: "jmeno, customer, zakaznik, klient" }),
];

/** The index of each field is its weekday number. */
export const WEEKDAY_FIELDS: VenueField[] = [
  "sunday",
  "monday",
  "tuesday",
  "wednesday",
  "thursday",
  "friday",
  "saturday",
];

/** The other fields say which venue a row is, so they are read from a hidden column too. */
const OPTIONAL_FIELDS = ["email", "phone", "website", "description", ...WEEKDAY_FIELDS] as const;

export type VenueLayout = Partial<Record<VenueField, Column>>;

/** Also reads the titles of exports, such as `websiteUrl` and `Address1`. */
function normalizeTitle(title: string): string {
  const spacedTitle = title.replace(/(?<=\p{Ll})(?=[\p{Lu}\d])/gu, " ");
  return normalizeColumnTitle(spacedTitle).replace(/\be mail/, "email");
}

export function isColumnTitle(text: string): boolean {
  const title = normalizeTitle(text);
  return FIELD_BY_TITLE_MAPS.some((fieldByTitle) => fieldByTitle.has(title));
}

/** Adds the header's errors to `errors`. */
export function createVenueLayout(
  header: SheetRow,
  rows: SheetRow[],
  errors: ImportError[],
): { layout: VenueLayout; ignoredColumns: string[] } {
  const context = { row: header, errors };
  const columns = header.cells.flatMap((title, index) => (title ? { index, title } : []));
  const layout: VenueLayout = {};
  for (const fieldByTitle of FIELD_BY_TITLE_MAPS) {
    const groups = groupItems(
      columns,
      ({ title }) => fieldByTitle.get(normalizeTitle(title)) ?? [],
    );
    for (const [field, [first, column]] of groups) {
      layout[field] ??= first;
      if (!column || layout[field] !== first) continue;
      const message = `column names the same field as column "${first.title}"`;
      addError(context, { code: "duplicate_column", column, value: first.title, message });
    }
  }

  // "Kraj" is a region in Czech and a country in Polish.
  const krajColumn = columns.find(({ title }) => normalizeTitle(title) === "kraj");
  if (!layout.country && rows.some((row) => findCountry(getCell(row, krajColumn)))) {
    layout.country = krajColumn;
    if (layout.region === krajColumn) delete layout.region;
  }

  const isMissingByField = {
    name: !layout.name,
    address: !layout.address && !layout.street && !layout.town,
    lat: !layout.lat && layout.lng !== undefined,
    lng: !layout.lng && layout.lat !== undefined,
  };
  for (const [field] of Object.entries(isMissingByField).filter(([, isMissing]) => isMissing)) {
    addError(context, { code: "missing_column", message: `column ${field} is required` });
  }
  for (const column of OPTIONAL_FIELDS.flatMap((field) => layout[field] ?? [])) {
    if (!header.hiddenColumnIndexes?.has(column.index)) continue;
    const message = "column is hidden; unhide it to publish its values, or delete it";
    addError(context, { code: "hidden_column", column, message });
  }
  const ignoredTitles = columns
    .filter((column) => !Object.values(layout).includes(column))
    .map(({ title }) => createExcerpt(title));
  return { layout, ignoredColumns: [...new Set(ignoredTitles)] };
}
