export const moderation = {
  openActions: "Zgłoś lub zablokuj: {{name}}",
  actionsTitle: "Zgłoś lub zablokuj",
  reporters: "Osoby zgłaszające",
  reportAndBlock: { submit: "Zgłoś i zablokuj" },
  report: {
    title: {
      rating: "Zgłoś ocenę",
      reply: "Zgłoś odpowiedź lokalu",
      wine: "Zgłoś wino",
      venue: "Zgłoś problem",
    },
    abuseHint:
      "Przestaniesz widzieć tę treść, a administrator ją sprawdzi. Autor nie dowie się, kto ją zgłosił.",
    listingHint:
      "Powiadomimy lokal i naszych administratorów. Lokal nie dowie się, od kogo jest zgłoszenie.",
    reasonLabel: "Co jest nie tak?",
    option: "Zgłoś też tę ocenę",
    submit: "Wyślij zgłoszenie",
    sent: "Dziękujemy, zgłoszenie zostało wysłane.",
    sentAndBlocked: "Zgłoszenie zostało wysłane. Zablokowano: {{name}}",
  },
  reason: {
    offensive: "Obraźliwe treści lub hejt",
    spam: "Spam lub reklama",
    off_topic: "Nie na temat",
    personal_data: "Ujawnia dane osobowe",
    not_available: "Wino niedostępne",
    wrong_hours: "Błędne godziny otwarcia",
    closed_permanently: "Zamknięte na stałe",
  },
  block: {
    action: "Zablokuj autora",
    option: "Zablokuj też autora",
    submit: "Zablokuj",
    hint: "Nie zobaczysz już ocen tej osoby. Nie dowie się o tym.",
    blocked: "Zablokowano: {{name}}",
    unblocked: "Odblokowano: {{name}}",
  },
} as const;
