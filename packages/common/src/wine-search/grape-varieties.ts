/**
 * The names of one grape variety per element, separated by commas. Model-labelled. The database
 * stores each wine's varieties by index, so a change requires a data migration.
 */
export const GRAPE_VARIETIES = [
  "Riesling, Ryzlink rýnský, Rýnský ryzlink, Ryzling rýnský, Rizling rýnsky, Riesling reński, Riesling renano, Rheinriesling, Rajnai rizling, Renski rizling, Ryňák",
  "Welschriesling, Ryzlink vlašský, Vlašský ryzlink, Ryzling vlašský, Rizling vlašský, Olaszrizling, Laški rizling, Graševina, Italico, Vlašák",
  "Grüner Veltliner, Gruener Veltliner, Green Veltliner, Veltlínské zelené, Zelené veltlínské, Zelený veltlín, Zielony veltliner, Zöld veltelini",
  "Frühroter Veltliner, Veltlínské červené rané, Veltlínske červené skoré",
  "Pinot Gris, Pinot Grigio, Rulandské šedé, Burgundské šedé, Pinot szary, Grauburgunder, Grauer Burgunder, Ruländer, Szürkebarát, Sivi pinot",
  "Pinot Blanc, Pinot Bianco, Rulandské bílé, Rulandské biele, Burgundské bílé, Pinot biały, Weißburgunder, Weißer Burgunder, Fehér burgundi",
  "Pinot Noir, Pinot Nero, Rulandské modré, Burgundské modré, Pinot czarny, Spätburgunder, Spaetburgunder, Blauburgunder, Blauer Burgunder",
  "Pinot Meunier, Schwarzriesling, Müllerrebe, Mlynářka",
  "Chardonnay, Morillon",
  "Sauvignon Blanc, Sauvignon, Fumé Blanc",
  "Gewürztraminer, Gewuerztraminer, Tramín červený, Tramín, Traminer, Roter Traminer, Traminer aromatico, Tramini, Traminec, Traminac",
  "Müller-Thurgau, Mueller-Thurgau, Rivaner, Rizlingszilváni",
  "Silvaner, Sylvaner, Grüner Silvaner, Sylvánské zelené, Silvánske zelené, Zöld szilváni",
  "Neuburger, Neuburské",
  "Muškát moravský, Moravský muškát, Moravian Muscat, Muskat morawski, Mährischer Muskat, MOPR",
  "Muscat Ottonel, Muškát Ottonel, Ottonel muskotály",
  "Muscat Blanc, Yellow Muscat, Muškát žlutý, Muškát žltý, Muskat żółty, Gelber Muskateller, Moscato bianco, Sárga muskotály, Sárgamuskotály",
  "Chasselas, Chrupka, Gutedel, Fendant",
  "Furmint, Šipon",
  "Hárslevelű, Lipovina, Lindenblättriger",
  "Fetească albă, Dívčí hrozen, Dievčie hrozno, Leányka, Mädchentraube",
  "Fetească regală, Pesecká leánka, Királyleányka",
  "Chenin Blanc, Pineau de la Loire",
  "Albariño, Alvarinho",
  "Macabeo, Macabeu, Viura",
  "Trebbiano, Ugni Blanc",
  "Vermentino, Rolle, Pigato",
  "Malvasia, Malvazija, Malvoisie, Malvazie, Małmazja",
  "Ribolla Gialla, Rebula",
  "Blaufränkisch, Blaufraenkisch, Frankovka, Frankovka modrá, Frankówka, Lemberger, Kékfrankos, Frankinja",
  "Sankt Laurent, Saint Laurent, St. Laurent, Svatovavřinecké, Svätovavrinecké, Vavřinecké, Święty Wawrzyniec",
  "Zweigelt, Blauer Zweigelt, Zweigeltrebe, Rotburger",
  "Portugieser, Blauer Portugieser, Modrý Portugal, Portugal modrý, Portugalské modré, Portugalka, Kékoportó",
  "Cabernet Sauvignon, Kabernet Sauvignon",
  "Cabernet Franc, Kabernet Franc",
  "Syrah, Shiraz",
  "Grenache, Garnacha, Garnatxa, Cannonau",
  "Mourvèdre, Monastrell, Mataro",
  "Carignan, Cariñena, Carignano, Mazuelo",
  "Cinsault, Cinsaut",
  "Tempranillo, Tinta Roriz, Cencibel, Aragonez",
  "Zinfandel, Primitivo, Tribidrag",
  "Sangiovese, Prugnolo Gentile, Nielluccio",
  "Nebbiolo, Spanna, Chiavennasca",
  "Trollinger, Schiava, Vernatsch, Trolínské",
];

/** Colours and other words of those names that do not suggest a variety when typed alone. */
export const GENERIC_NAME_WORDS = `
  blanc bianco bílé biele biały weißer fehér albă noir nero czarny modré modrý modrá blauer gris
  grigio šedé szary grauer sivi green zelené zelený zielony zöld yellow žlutý žltý żółty gelber
  gialla sárga červené červený roter tinta tinto rané skoré saint sankt święty moravský moravian
  morawski mährischer loire gentile aromatico`;
