export const moderation = {
  openActions: "Nahlásit nebo zablokovat: {{name}}",
  actionsTitle: "Nahlásit nebo zablokovat",
  report: {
    title: {
      rating: "Nahlásit hodnocení",
      reply: "Nahlásit odpověď podniku",
      wine: "Nahlásit víno",
      venue: "Nahlásit problém",
    },
    abuseHint:
      "Obsah se vám přestane zobrazovat a posoudí ho administrátor. Autor se nedozví, kdo ho nahlásil.",
    listingHint: "Dáme vědět podniku i našim administrátorům. Vaše jméno neuvidí.",
    reasonLabel: "Co je špatně?",
    submit: "Odeslat hlášení",
    sent: "Děkujeme, hlášení jsme přijali.",
  },
  reason: {
    offensive: "Urážky nebo nenávist",
    spam: "Spam nebo reklama",
    off_topic: "Mimo téma",
    personal_data: "Obsahuje osobní údaje",
    not_available: "Víno není k dispozici",
    wrong_hours: "Chybná otevírací doba",
    closed_permanently: "Trvale zavřeno",
  },
  block: {
    action: "Zablokovat autora",
    hint: "Hodnocení této osoby už neuvidíte. Nedozví se o tom.",
    blocked: "Zablokováno: {{name}}",
    unblocked: "Odblokováno: {{name}}",
  },
} as const;
