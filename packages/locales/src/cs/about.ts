export const about = {
  title: "O systému",
  introduction:
    "Každý podnik v Decivinu uchovává otevřené lahve v profesionálním systému. Může tak otevřít dobré víno i kvůli jediné skleničce a ta poslední chutná stejně jako první.",
  oxygen: {
    title: "Co s vínem dělá kyslík",
    text: "Jakmile je korek venku, dostane se k vínu vzduch. Trocha mu pomůže se rozvonět, ale během několika dní se vytratí ovocnost, barva zhnědne a víno zvětrá nebo zkysne.",
    day: "{{day}}. den",
  },
  still: {
    title: "Tiché víno: bez přístupu vzduchu",
    text: "Systém z lahve buď odsaje vzduch a vytvoří vakuum, nebo odlité víno nahradí inertním plynem, například argonem či dusíkem. Plyn je bez chuti a vůně. Podle použité metody víno vydrží několik dní až týdnů.",
    gas: "Inertní plyn",
    bottle: "Bez kyslíku",
    glass: "Čerstvé víno",
  },
  sparkling: {
    title: "Šumivé víno: stále pod tlakem",
    text: "Vakuum by z vína vytáhlo bublinky. Lahev se proto uzavře tlakovou zátkou a doplní oxidem uhličitým. Tlak udrží perlení ve víně až do dalšího nalití.",
    gas: "Oxid uhličitý",
    bottle: "Tlaková zátka",
    glass: "Jemné perlení",
  },
  temperature: {
    title: "Správná teplota",
    text: "Chlad tlumí vůni, teplo zase zvýrazňuje alkohol. Většina systémů proto udržuje každé víno při teplotě, která mu svědčí.",
  },
  listing: {
    title: "Proč jen vybavené podniky",
    text: "Z ulice nepoznáte, jak dlouho je lahev otevřená. Podnik se proto v Decivinu objeví, teprve když schválíme, že má systém na uchování vína. Na výrobci nezáleží.",
  },
} as const;
