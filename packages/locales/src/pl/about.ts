export const about = {
  title: "O systemie",
  introduction:
    "Każdy lokal w Decivino przechowuje otwarte butelki w profesjonalnym systemie konserwacji. Może więc otworzyć dobre wino nawet dla jednego kieliszka, a ostatni smakuje tak samo jak pierwszy.",
  oxygen: {
    title: "Co tlen robi z winem",
    text: "Po wyjęciu korka do wina dostaje się powietrze. Odrobina pomaga rozwinąć aromat, ale w ciągu kilku dni znika owocowość, kolor brązowieje, a wino wietrzeje lub kwaśnieje.",
    day: "Dzień {{day}}",
  },
  still: {
    title: "Wino spokojne: bez dostępu powietrza",
    text: "System odsysa powietrze i wytwarza próżnię albo zastępuje odlane wino gazem obojętnym, na przykład argonem lub azotem. Gaz nie ma smaku ani zapachu. Zależnie od metody wino zachowuje świeżość od kilku dni do kilku tygodni.",
    gas: "Gaz obojętny",
    bottle: "Bez tlenu",
    glass: "Świeże wino",
  },
  sparkling: {
    title: "Wino musujące: stale pod ciśnieniem",
    text: "Próżnia pozbawiłaby wino bąbelków. Dlatego butelkę zamyka się szczelnym korkiem z blokadą i dopełnia dwutlenkiem węgla. Ciśnienie zatrzymuje bąbelki w winie aż do następnego kieliszka.",
    gas: "Dwutlenek węgla",
    bottle: "Szczelny korek",
    glass: "Drobne bąbelki",
  },
  temperature: {
    title: "Właściwa temperatura",
    text: "Chłód tłumi aromat, a ciepło uwydatnia alkohol. Większość systemów utrzymuje więc każde wino w temperaturze, która mu służy.",
  },
  listing: {
    title: "Dlaczego tylko lokale z systemem",
    text: "Z ulicy nie widać, jak długo butelka jest otwarta. Dlatego lokal trafia do Decivino dopiero wtedy, gdy potwierdzimy, że ma system konserwacji wina. Marka systemu nie ma znaczenia.",
  },
} as const;
