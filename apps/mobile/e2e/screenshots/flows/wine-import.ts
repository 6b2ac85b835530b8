import type { Flow } from "../flow";
import { closeSheet, fillField, pickFile, pressControl, restartApp, waitForText } from "../steps";

const MENU = `BÍLÁ VÍNA
Ryzlink vlašský 2023, pozdní sběr – suché ........ 85 / 420 Kč
Vinařství Pod Kaplí, Mikulovská
Hibernal 2024 – polosuché ........ 79 / 390 Kč
Vinařství Hrabal a syn
Archivní Veltlín 2012 ........ 1 290 Kč
Vinařství Hrabal a syn
NOVINKY!
Cuvée Stará hora 2021 ........ 110 / 540 Kč
Vinařství Pod Kaplí`;

const TABLE =
  "Název;Dodavatel;Barva;0,1 l\nBarolo;Cascina Nebbiavalle;červené;395\nCuvée Stará hora;Pod Kaplí;bílé;1.250";

export const WINE_IMPORT_FLOWS: Flow[] = [
  {
    path: "/operator/:venue/wines/import",
    login: "operator",
    scenes: {
      import: [],
      "import-paste-sheet": [
        pressControl("wineImport.paste.title"),
        fillField("wineImport.paste.label", MENU),
      ],
      "import-preview": [
        pressControl("wineImport.paste.submit"),
        waitForText("wineImport.answer.otherSize"),
      ],
      "import-size-sheet": [pressControl("wineImport.answer.otherSize")],
      "import-colour-question": [closeSheet, pressControl(/^150/)],
      "import-review": [pressControl("vocabulary.colour.red")],
      "import-link-sheet": [pressControl(/^(Link|Propojit|Połącz) .*Ryzlink/)],
      "import-row-sheet": [closeSheet, pressControl(/^(Edit|Upravit|Edytuj):? Ryzlink/)],
      "import-discard-sheet": [closeSheet, pressControl("wineImport.discard.label")],
      "import-table": [
        pressControl("wineImport.discard.action"),
        pickFile("wineImport.pickFile", {
          name: "vina.csv",
          mimeType: "text/csv",
          buffer: Buffer.from(TABLE),
        }),
        waitForText("wineImport.columns.title"),
      ],
      "import-columns-sheet": [pressControl("wineImport.columns.title")],
      "import-column-field-sheet": [pressControl(/^Dodavatel/)],
      "import-reopening-sheet": [
        restartApp,
        pressControl("wineImport.columns.title"),
        pressControl(/^Dodavatel/),
        pressControl("wineImport.field.producer", "radio"),
      ],
    },
  },
];
