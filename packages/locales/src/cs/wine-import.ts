export const wineImport = {
  title: "Import vinného lístku",
  introduction:
    "Použijte tabulku v Excelu nebo CSV, kterou už máte. Před uložením uvidíte všechny změny.",
  requirements:
    "U nového vína stačí název, barva, objem skleničky a cena. Vinařství, ročník, popis a další objemy jsou nepovinné.",
  example: {
    header: { name: "Název", colour: "Barva", volume: "Objem", price: "Cena" },
    white: { name: "Pálava", colour: "bílé", volume: "0,15 l", price: "95 Kč" },
    red: { name: "Frankovka", colour: "červené", volume: "0,15 l", price: "110 Kč" },
  },
  pickFile: "Vybrat soubor",
  paste: {
    title: "Vložit buňky",
    label: "Zkopírované buňky",
    hint: "Zkopírujte buňky i s názvy sloupců.",
    submit: "Zobrazit náhled",
    sourceName: "Vložené buňky",
  },
  downloads: "Soubory ke stažení",
  export: {
    title: "Exportovat aktuální lístek",
    description: "Upravte ho v Excelu a znovu importujte",
    fileName: "vinny-listek.csv",
  },
  template: {
    title: "Stáhnout šablonu",
    description: "Všechny sloupce a tři vzorová vína",
    fileName: "vinny-listek-sablona.csv",
  },
  preview: {
    title: "Kontrola importu",
    deactivateMissing_one: "Stáhnout z nabídky {{count}} chybějící víno",
    deactivateMissing_few: "Stáhnout z nabídky {{count}} chybějící vína",
    deactivateMissing_many: "Stáhnout z nabídky {{count}} chybějícího vína",
    deactivateMissing_other: "Stáhnout z nabídky {{count}} chybějících vín",
    deactivateHint: "Hodnocení zůstanou pro případ, že se víno vrátí.",
    missingKept: "V tabulce nejsou. Hosté je uvidí i nadále.",
    missingDeactivated: "V tabulce nejsou. Hosté je už neuvidí.",
    skippedRowCount_one: "Vynechali jsme {{count}} řádek.",
    skippedRowCount_few: "Vynechali jsme {{count}} řádky.",
    skippedRowCount_many: "Vynechali jsme {{count}} řádku.",
    skippedRowCount_other: "Vynechali jsme {{count}} řádků.",
    skippedRowsHint:
      "Skryté řádky a listy, poznámky, součty a vína bez ceny za skleničku se neimportují.",
    ignoredColumns: "Vynechané skryté nebo neznámé sloupce: {{columns}}",
    apply_one: "Uložit {{count}} změnu",
    apply_few: "Uložit {{count}} změny",
    apply_many: "Uložit {{count}} změny",
    apply_other: "Uložit {{count}} změn",
    confirmUnchanged: "Potvrdit, že je lístek aktuální",
  },
  group: {
    updated: "Změněná",
    created: "Nová",
    missing: "Chybějící",
    unchanged: "Beze změny",
    skippedRows: "Vynechané řádky",
  },
  field: {
    status: "Stav",
    active: "V nabídce",
    inactive: "Mimo nabídku",
    standardGlass: "Základní sklenička",
    description: "Popis",
    removed: "Odebráno",
  },
  imported: "Vinný lístek je aktuální.",
  location: { sheet: "List {{sheet}}", row: "Řádek {{row}}", column: "Sloupec „{{column}}“" },
  errors: {
    summary_one: "Nic se neuložilo. Opravte {{count}} chybu a zkuste to znovu.",
    summary_few: "Nic se neuložilo. Opravte {{count}} chyby a zkuste to znovu.",
    summary_many: "Nic se neuložilo. Opravte {{count}} chyby a zkuste to znovu.",
    summary_other: "Nic se neuložilo. Opravte {{count}} chyb a zkuste to znovu.",
    truncated: "Zobrazujeme jen prvních {{shownCount}}.",
    pickAgain: "Vybrat opravený soubor",
    editCells: "Upravit vložené buňky",
  },
  fileError: {
    tooLarge:
      "Soubor je příliš velký. Zkopírujte samotný vinný lístek do nového souboru (nejvýše 5 MB a 10 000 řádků).",
    unsupported:
      "Soubor nedokážeme přečíst. Uložte ho jako sešit Excelu (.xlsx) bez hesla nebo jako CSV.",
    tooManyWines: "Podnik může mít nejvýše {{limit}} vín včetně těch mimo nabídku.",
  },
  errorCode: {
    header_not_found:
      "Nenašli jsme názvy sloupců. Přidejte nad vína řádek se záhlavím, například Název, Barva, Objem, Cena.",
    multiple_sheets:
      "Vinný lístek je na více listech ({{value}}). Ponechte jen ten aktuální, nebo vložte jeho buňky.",
    duplicate_column:
      "Tento sloupec znamená totéž co „{{value}}“. Jeden z nich přejmenujte nebo odstraňte.",
    missing_column: "Chybí povinný sloupec.",
    no_data_rows:
      "Pod názvy sloupců není žádné víno s cenou za skleničku. Skryté řádky a listy se neimportují.",
    filtered_rows:
      "Filtr skrývá některé řádky, takže nepoznáme, zda tato vína nabízíte. Zrušte filtr a soubor uložte, nebo vložte jen buňky, které chcete importovat.",
    hidden_column: "Tento sloupec je skrytý. Pokud ho hosté smějí vidět, zobrazte ho.",
    malformed_quotes:
      "Uvozovky nejsou uzavřené nebo jsou na špatném místě. Odstraňte je, nebo použijte sešit Excelu.",
    unexpected_cell:
      "Hodnota „{{value}}“ je až za posledním sloupcem. Hodnoty s čárkou dejte do uvozovek.",
    ambiguous_section:
      "Jsou vína pod nadpisem „{{value}}“ šumivá? Uveďte to v něm, nebo odstraňte prázdný oddíl šumivých vín nad ním.",
    missing_value: "Tuto buňku je potřeba vyplnit.",
    missing_colour:
      "U nového vína chybí barva: bílé, růžové, oranžové nebo červené. Uveďte ji ve sloupci Barva nebo v nadpisu oddílu.",
    missing_volume:
      "U ceny chybí objem skleničky. Uveďte ho ve sloupci Objem nebo v názvu sloupce, například „Cena 0,15 l“.",
    missing_price: "Chybí cena za skleničku.",
    invalid_value: "Hodnotu „{{value}}“ nedokážeme přečíst. Napište ji znovu.",
    text_too_long: "Text je příliš dlouhý. Zkraťte ho.",
    invalid_vintage: "„{{value}}“ není ročník. Zadejte čtyřmístný rok nebo NV.",
    invalid_colour: "Barvu „{{value}}“ neznáme. Zadejte bílé, růžové, oranžové nebo červené.",
    invalid_boolean: "Místo „{{value}}“ zadejte ano nebo ne.",
    invalid_volume: "„{{value}}“ není objem skleničky. Zadejte například 150 ml nebo 0,15 l.",
    ambiguous_volume: "K hodnotě „{{value}}“ doplňte jednotku: ml, cl, dl nebo l.",
    volume_is_date:
      "Excel zřejmě převedl zlomek na datum {{value}}. Napište ho s jednotkou, například 1/8 l.",
    invalid_price: "„{{value}}“ není cena. Zadejte jednu částku s nejvýše dvěma desetinnými místy.",
    price_count_mismatch:
      "V buňce „{{value}}“ uveďte cenu pro každý objem a oddělte je lomítky. U objemu, který neprodáváte, napište pomlčku.",
    ambiguous_price:
      "Cenu „{{value}}“ lze číst dvěma způsoby. Napište ji bez oddělovače tisíců a s nejvýše dvěma desetinnými místy.",
    ambiguous_merged_price:
      "Je „{{value}}“ další víno za cenu ve sloučené buňce? Pokud ano, uveďte u něj vlastní cenu. Pokud ne, přesuňte text do sloupce Popis o řádek výš.",
    invalid_currency: "Měnu v hodnotě „{{value}}“ nepodporujeme. Použijte CZK, EUR nebo PLN.",
    conflicting_currency: "Víno má ceny ve dvou měnách ({{value}}). Použijte jen jednu.",
    conflicting_rows:
      "Na řádku {{value}} je stejné víno s jiným popisem nebo dostupností. Sjednoťte je, nebo změňte název.",
    duplicate_pour: "Cena tohoto vína a objemu už je na řádku {{value}}.",
    too_many_pours: "Víno může mít nejvýše čtyři objemy skleničky.",
    multiple_matches:
      "Názvu „{{value}}“ odpovídá více vašich vín. Doplňte vinařství, ročník či barvu, nebo mějte z duplicitních vín v nabídce právě jedno.",
  },
} as const;
