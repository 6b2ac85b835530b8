export const moderation = {
  openActions: "Nahlásit nebo zablokovat: {{name}}",
  actionsTitle: "Nahlásit nebo zablokovat",
  reporters: "Autoři hlášení",
  reportAndBlock: { submit: "Nahlásit a zablokovat" },
  report: {
    title: {
      rating: "Nahlásit hodnocení",
      reply: "Nahlásit odpověď podniku",
      wine: "Nahlásit víno",
      venue: "Nahlásit problém",
    },
    abuseHint:
      "Obsah se vám přestane zobrazovat a posoudí ho administrátor. Autor se nedozví, kdo ho nahlásil.",
    listingHint:
      "Dáme vědět podniku i našim administrátorům. Podnik se nedozví, od koho hlášení je.",
    reasonLabel: "Co je špatně?",
    option: "Také nahlásit hodnocení",
    submit: "Odeslat hlášení",
    sent: "Děkujeme, hlášení jsme přijali.",
    sentAndBlocked: "Hlášení jsme přijali. Zablokováno: {{name}}",
  },
  reason: {
    offensive: "Urážky nebo nenávist",
    spam: "Spam nebo reklama",
    off_topic: "Mimo téma",
    personal_data: "Obsahuje osobní údaje",
    not_available: "Víno není k dispozici",
    wrong_hours: "Chybná otevírací doba",
    closed_permanently: "Trvale zavřeno",
  },
  block: {
    action: "Zablokovat autora",
    option: "Také zablokovat autora",
    submit: "Zablokovat",
    hint: "Hodnocení této osoby už neuvidíte. Nedozví se o tom.",
    blocked: "Zablokováno: {{name}}",
    unblocked: "Odblokováno: {{name}}",
  },
} as const;
