export const RED_TASTING_NOTES = {
  pinotNoir: {
    en: "Pale and silky, with wild strawberry, sour cherry and forest floor.",
    cs: "Světlé a hedvábné, s lesními jahodami, višní a vůní podrostu.",
    pl: "Jasne i jedwabiste, z poziomką, wiśnią i nutą leśnej ściółki.",
  },
  blaufraenkisch: {
    en: "Blackberry, morello cherry and black pepper, with lively acidity.",
    cs: "Ostružiny, višně a černý pepř s živou kyselinou.",
    pl: "Jeżyny, wiśnie i czarny pieprz z żywą kwasowością.",
  },
  reserveRed: {
    en: "Two years in oak have brought cedar and cocoa to dense, dark fruit.",
    cs: "Dva roky v dubu přidaly k hutnému tmavému ovoci cedr a kakao.",
    pl: "Dwa lata w dębie dodały cedru i kakao do gęstego, ciemnego owocu.",
  },
  saintLaurent: {
    en: "Velvety and dark, with damson jam, black cherry and clove.",
    cs: "Sametové a tmavé, s povidly, černou třešní a hřebíčkem.",
    pl: "Aksamitne i ciemne, z powidłami, czereśnią i goździkiem.",
  },
  juicyRed: {
    en: "Crunchy cherry and raspberry with barely any tannin. Served lightly chilled.",
    cs: "Křupavé třešně a maliny, tříslovin jen náznak. Podáváme lehce vychlazené.",
    pl: "Chrupkie wiśnie i maliny, tanin ledwie ślad. Podajemy lekko schłodzone.",
  },
  softRed: {
    en: "Deeply coloured and soft, with blueberry, chokeberry and sweet spice.",
    cs: "Sytě zbarvené a měkké, s borůvkami, aronií a sladkým kořením.",
    pl: "Ciemne i miękkie, z jagodami, aronią i słodkimi przyprawami.",
  },
  cabernet: {
    en: "Blackcurrant, graphite and cigar box, framed by firm tannins.",
    cs: "Černý rybíz, grafit a doutníková krabice v rámu pevných tříslovin.",
    pl: "Czarna porzeczka, grafit i pudełko cygar w ramie mocnych tanin.",
  },
  merlot: {
    en: "Plush and generous: ripe plum, mocha and a hint of bay leaf.",
    cs: "Vláčné a štědré: zralé švestky, moka a náznak bobkového listu.",
    pl: "Miękkie i hojne: dojrzała śliwka, mokka i nuta liścia laurowego.",
  },
  cabernetFranc: {
    en: "Raspberry, roasted pepper and pencil shavings, with chalky tannins.",
    cs: "Maliny, pečená paprika a tuha s křídovými tříslovinami.",
    pl: "Maliny, pieczona papryka i grafit z kredowymi taninami.",
  },
  syrah: {
    en: "Violets, black olive and cracked pepper. Savoury and long.",
    cs: "Fialky, černé olivy a drcený pepř. Kořenité a dlouhé.",
    pl: "Fiołki, czarne oliwki i tłuczony pieprz. Wytrawne i długie.",
  },
  grenache: {
    en: "Warm and supple, with baked strawberry, thyme and liquorice.",
    cs: "Hřejivé a poddajné, s pečenými jahodami, tymiánem a lékořicí.",
    pl: "Ciepłe i gładkie, z pieczoną truskawką, tymiankiem i lukrecją.",
  },
  tannicRed: {
    en: "Roses, tar and dried cherry. Pale in the glass, mighty in its tannins.",
    cs: "Růže, dehet a sušené třešně. Ve sklence světlé, v tříslovinách mohutné.",
    pl: "Róże, smoła i suszone wiśnie. Jasne w kieliszku, potężne w taninach.",
  },
  sangiovese: {
    en: "Sour cherry, dried herbs and leather, with an appetising grip.",
    cs: "Višně, sušené byliny a kůže s příjemně svíravým závěrem.",
    pl: "Kwaśna wiśnia, suszone zioła i skóra, z apetyczną cierpkością.",
  },
  tempranillo: {
    en: "Mellow and mature, with red plum, vanilla and tobacco.",
    cs: "Uhlazené a vyzrálé, s červenými švestkami, vanilkou a tabákem.",
    pl: "Łagodne i dojrzałe, z czerwoną śliwką, wanilią i tytoniem.",
  },
  touriga: {
    en: "Black plum, bergamot and rockrose, with ripe, polished tannins.",
    cs: "Tmavé švestky, bergamot a fialky se zralými, hladkými tříslovinami.",
    pl: "Ciemna śliwka, bergamotka i fiołki z dojrzałymi, gładkimi taninami.",
  },
  tawny: {
    en: "Sweet and fortified: walnut, dried fig and burnt caramel.",
    cs: "Sladké a fortifikované: vlašské ořechy, sušené fíky a pálený karamel.",
    pl: "Słodkie i wzmacniane: orzech włoski, suszona figa i palony karmel.",
  },
};
