import type { Language } from "@decivino/validators";

// prettier-ignore
export const MEMBER_NAMES: Record<Language, string[]> = {
  cs: [
    "Jana Dvořáková", "Petr H.", "Lucie Marešová", "Ondřej Beneš", "Kateřina V.", "Martin Šimek",
    "Bára", "Tomáš Kratochvíl", "Eliška N.", "Vojtěch Říha", "Markéta Holubová", "Honza z Letné",
    "Veronika S.", "Jakub Pokorný", "Zuzana Tichá", "Radek M.", "Adéla Konečná", "Filip Urban",
    "Hana B.", "Štěpán Vlček", "Michaela Sýkorová", "David K.", "Alena Bláhová", "Matěj",
    "Ivana Krejčí", "Pavel Doležal", "Kristýna Z.", "Libor Janda", "Šárka", "Daniel Kovář",
  ],
  pl: [
    "Agnieszka Wójcik", "Piotr Z.", "Kasia", "Michał Dąbrowski", "Zofia Krawczyk", "Łukasz P.",
    "Magdalena Sikora", "Bartek", "Ola Jabłońska", "Krzysztof Wróbel", "Joanna M.", "Wojciech Bąk",
    "Natalia Górska", "Paweł S.", "Małgorzata Duda", "Szymon Ostrowski",
  ],
  en: [
    "Hannah Whitfield", "Lukas Gruber", "Inês Carvalho", "Tom R.", "Sophie Leitner", "João M.",
    "Priya Nair", "Oliver Bennett", "Marta Figueiredo", "Florian K.", "Claire Dubois", "Sam",
    "Aoife Brennan", "Matteo Ricci", "Ingrid L.", "Daniel Okafor",
  ],
};
