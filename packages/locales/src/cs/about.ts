export const about = {
  title: "O systému",
  introduction:
    "Každý podnik v Decivinu chrání otevřené lahve profesionálním systémem na uchování vína. Může tak otevřít dobré víno i kvůli jediné skleničce a ta poslední chutná stejně jako první.",
  oxygen: {
    title: "Co s vínem dělá kyslík",
    text: "Hned po otevření lahve se k vínu dostane vzduch. Zpočátku mu pomůže rozvinout vůni, ale během několika dní se vytratí ovocnost, barva zhnědne a víno zvětrá nebo zkysne.",
    day: "{{day}}. den",
  },
  still: {
    title: "Tiché víno: bez přístupu vzduchu",
    text: "Systém z lahve buď odsaje vzduch a vytvoří vakuum, nebo odlité víno nahradí inertním plynem, například argonem či dusíkem. Plyn je bez chuti a vůně. Podle použité metody víno vydrží několik dní až týdnů.",
    gas: "Inertní plyn",
    bottle: "Bez kyslíku",
    glass: "Svěží víno",
  },
  sparkling: {
    title: "Šumivé víno: stále pod tlakem",
    text: "Ve vakuu by víno přišlo o bublinky. Lahev se proto uzavře tlakovou zátkou a doplní oxidem uhličitým. Tlak udrží perlení ve víně až do dalšího nalití.",
    gas: "Oxid uhličitý",
    bottle: "Tlaková zátka",
    glass: "Jemné perlení",
  },
  temperature: {
    title: "Správná teplota",
    text: "Chlad tlumí vůni, teplo zase zvýrazňuje alkohol. Většina systémů proto udržuje každé víno při teplotě, která mu svědčí.",
  },
  listing: {
    title: "Proč jen podniky se systémem",
    text: "Z ulice nepoznáte, jak dlouho je lahev otevřená. Podnik se proto v Decivinu objeví, teprve když ověříme, že má systém na uchování vína. Na výrobci nezáleží.",
  },
} as const;
