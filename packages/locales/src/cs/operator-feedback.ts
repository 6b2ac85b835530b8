export const operatorFeedback = {
  feedback: {
    title: "Zpětná vazba",
    tabs: {
      overview: "Přehled",
      ratings: "Hodnocení",
      wines: "Vína",
    },
    emptyHint:
      "Dejte na stoly kartičku s QR kódem. Hosty dovede přímo k vínu, které právě ochutnávají.",
    threshold: "Hosté vaše průměry uvidí od {{minimum}} hodnocení.",
    distribution: "Hodnocení podle hvězdiček",
    trend: "Měsíc po měsíci",
    previousMonth: "Předchozí měsíc",
    nextMonth: "Další měsíc",
    trendHint: "Průměrné hodnocení za poslední rok.",
    reportHint:
      "Hodnocení posoudí administrátor, do té doby zůstane veřejné. Autor se nedozví, kdo ho nahlásil.",
    recentComments: "Nejnovější komentáře",
    allRatings: "Všechna hodnocení ({{ratingCount}})",
    bestWines: "Nejlépe hodnocená",
    worstWines: "Nejhůře hodnocená",
    recentWineRatings: "Nejnovější hodnocení",
  },
  reply: {
    add: "Odpovědět",
    edit: "Upravit odpověď",
    title: "Veřejná odpověď",
    text: "Vaše odpověď",
    hint: "Pod hodnocením ji uvidí všichni.",
    publish: "Zveřejnit odpověď",
    saved: "Odpověď je zveřejněná.",
    deletion: {
      action: "Smazat odpověď",
      title: "Smazat odpověď?",
      message: "Hodnocení zůstane a později můžete odpovědět znovu.",
    },
  },
  reports: {
    title: "Hlášení hostů",
    summary: "Chybějící vína, chybná otevírací doba",
    openCount: "K řešení: {{reportCount}}",
    count_one: "Nahlášeno jednou, {{date}}",
    count_few: "Nahlášeno {{count}}× od {{date}}",
    count_many: "Nahlášeno {{count}}× od {{date}}",
    count_other: "Nahlášeno {{count}}× od {{date}}",
    wine: {
      reason: "Víno není k dispozici",
      fix: "Stáhnout z nabídky",
      dismiss: "Máme ho",
    },
    hours: {
      reason: "Chybná otevírací doba",
      fix: "Upravit otevírací dobu",
    },
    closure: {
      reason: "Trvale zavřeno",
      fix: "Zadat termín",
      hint: "Máte zavřeno jen dočasně? Zadejte termín. Pokud jste zavřeli natrvalo, nechte hlášení otevřené, vidí ho i administrátoři.",
    },
    resolve: "Vyřešeno",
    resolved: "Hlášení je vyřešené.",
    wineDeactivated: "Víno je stažené z nabídky. Vrátit ho můžete v části Vinný lístek.",
    empty: {
      title: "Není co opravovat",
      message: "Když host nahlásí chybějící víno nebo chybnou otevírací dobu, uvidíte to tady.",
    },
  },
} as const;
