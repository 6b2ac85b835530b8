export const WHITE_TASTING_NOTES = {
  riesling: {
    en: "Dry and taut, with lime, white peach and a long, stony finish.",
    cs: "Suché a napjaté, s limetkou, bílou broskví a dlouhým minerálním závěrem.",
    pl: "Wytrawne i napięte, z limonką, białą brzoskwinią i długim, mineralnym finiszem.",
  },
  matureRiesling: {
    en: "Dried apricot, beeswax and the first hint of petrol; the acidity is still vivid.",
    cs: "Sušené meruňky, včelí vosk a první náznak petroleje; kyselina je stále živá.",
    pl: "Suszone morele, wosk pszczeli i pierwsza nuta nafty; kwasowość wciąż żywa.",
  },
  offDryRiesling: {
    en: "Feather-light and off-dry: green apple, jasmine and mouth-watering acidity.",
    cs: "Lehounké a polosuché: zelené jablko, jasmín a šťavnatá kyselina.",
    pl: "Leciutkie i półwytrawne: zielone jabłko, jaśmin i soczysta kwasowość.",
  },
  veltliner: {
    en: "Pear, linden blossom and a twist of white pepper. Dry and brisk.",
    cs: "Hruška, lipový květ a špetka bílého pepře. Suché a svěží.",
    pl: "Gruszka, kwiat lipy i szczypta białego pieprzu. Wytrawne i rześkie.",
  },
  reserveVeltliner: {
    en: "Broad and spicy after a year in large casks, with quince, honey and tobacco leaf.",
    cs: "Po roce ve velkých sudech plné a kořenité, s kdoulí, medem a tabákovým listem.",
    pl: "Po roku w dużych beczkach pełne i korzenne, z pigwą, miodem i liściem tytoniu.",
  },
  welschriesling: {
    en: "Yellow apple, meadow herbs and a distinctly salty finish.",
    cs: "Žluté jablko, luční byliny a výrazně slaný závěr.",
    pl: "Żółte jabłko, polne zioła i wyraźnie słony finisz.",
  },
  sauvignon: {
    en: "Gooseberry, blackcurrant leaf and grapefruit, with a flinty edge.",
    cs: "Angrešt, list černého rybízu a grep s dotekem křesacího kamene.",
    pl: "Agrest, liść czarnej porzeczki i grejpfrut z krzemienną nutą.",
  },
  chardonnay: {
    en: "Unoaked and precise: lemon zest, green pear and oyster shell.",
    cs: "Bez dubu, přímé a čisté: citronová kůra, zelená hruška a křída.",
    pl: "Bez beczki, precyzyjne: skórka cytryny, zielona gruszka i kreda.",
  },
  oakedWhite: {
    en: "Barrel-fermented and creamy, with ripe nectarine, hazelnut and toast.",
    cs: "Kvašené v sudu, krémové, se zralou nektarinkou, lískovým oříškem a toastem.",
    pl: "Fermentowane w beczce, kremowe, z dojrzałą nektarynką, orzechem laskowym i tostem.",
  },
  roundWhite: {
    en: "Gentle and rounded, with white flowers, pear and fresh bread crust.",
    cs: "Jemné a kulaté, s bílými květy, hruškou a chlebovou kůrkou.",
    pl: "Łagodne i krągłe, z białymi kwiatami, gruszką i skórką chleba.",
  },
  pinotGris: {
    en: "Full and smooth: baked apple, orange peel and a little smoke.",
    cs: "Plné a hebké: pečené jablko, pomerančová kůra a trocha kouře.",
    pl: "Pełne i gładkie: pieczone jabłko, skórka pomarańczy i odrobina dymu.",
  },
  traminer: {
    en: "Rose petals, lychee and gingerbread spice, with a touch of sweetness.",
    cs: "Růže, liči a perníkové koření s jemným zbytkovým cukrem.",
    pl: "Płatki róż, liczi i przyprawa do piernika, z odrobiną słodyczy.",
  },
  floralWhite: {
    en: "Light and fragrant, all elderflower and fresh grapes. A natural aperitif.",
    cs: "Lehké a voňavé, samý bezový květ a čerstvé hrozny. Ideální aperitiv.",
    pl: "Lekkie i pachnące kwiatem bzu oraz świeżymi winogronami. W sam raz na aperitif.",
  },
  solaris: {
    en: "Pineapple, ripe pear and melon, kept fresh by cool-climate acidity.",
    cs: "Ananas, zralá hruška a meloun, osvěžené severskou kyselinou.",
    pl: "Ananas, dojrzała gruszka i melon, podbite rześką kwasowością.",
  },
  citrusWhite: {
    en: "Crisp and bone dry, with citrus, white currant and a pinch of salt.",
    cs: "Řízné a zcela suché, s citrusy, bílým rybízem a špetkou soli.",
    pl: "Chrupkie i całkiem wytrawne, z cytrusami, białą porzeczką i szczyptą soli.",
  },
  alvarinho: {
    en: "Peach, orange blossom and sea spray. Made for grilled fish.",
    cs: "Broskev, pomerančový květ a mořský vánek. Jako stvořené ke grilované rybě.",
    pl: "Brzoskwinia, kwiat pomarańczy i morska bryza. Stworzone do ryby z rusztu.",
  },
  smokyWhite: {
    en: "Quince, camomile and smoke over piercing acidity.",
    cs: "Kdoule, heřmánek a kouř nad pronikavou kyselinou.",
    pl: "Pigwa, rumianek i dym na tle przenikliwej kwasowości.",
  },
  nobleSweet: {
    en: "Lusciously sweet, with apricot jam, saffron and candied orange. Try it with blue cheese.",
    cs: "Bohatě sladké, s meruňkovým džemem, šafránem a kandovaným pomerančem. Zkuste k modrému sýru.",
    pl: "Gęste i słodkie, z konfiturą morelową, szafranem i kandyzowaną pomarańczą. Świetne do sera pleśniowego.",
  },
  iceWine: {
    en: "Pressed from frozen grapes: honey, mango and a bright, clean finish.",
    cs: "Lisované ze zmrzlých hroznů: med, mango a jiskrný, čistý závěr.",
    pl: "Tłoczone z zamarzniętych gron: miód, mango i czysty, świeży finisz.",
  },
};
