import type { OpenReport } from "@decivino/validators";

// Venues are identified by name.

/** The first venue has the richest feedback, a full event calendar and open reports. */
export const TEST_OPERATOR_VENUES = ["Třetí deci", "Réva & sůl"] as const;

export const TEST_MEMBER_VENUES = {
  favourites: ["Terasa U Kapličky", "Přístav Ryzlink", "Sklep U Tří svící", "U Zeleného korku"],
  subscriptions: ["Přístav Ryzlink", "Perlení", "Třetí deci"],
  ratings: ["U Zeleného korku", "Sklep U Tří svící", "Terasa U Kapličky"],
};

/** These venues have no operator yet. */
export const PENDING_CLAIMS = [
  {
    venueName: "Korkový dub",
    claimantName: "Renata Soukupová",
    message: "Otevřeli jsme minulý měsíc. Máme dva dávkovače s argonem, každý na šest lahví.",
  },
  {
    venueName: "U Sedmé kašny",
    claimantName: "Marek Navrátil",
    message:
      "Tichá vína naléváme jehlou přes korek, na šumivá máme tlakové zátky. Rád vám vše ukážu.",
  },
  {
    venueName: "Vinotéka U Jeřábu",
    claimantName: "Josef Kalina",
    message:
      "Vinotéku provozuji osmým rokem a chtěl bych doplnit fotku. Používáme dávkovač s dusíkem.",
  },
];

/** Replaces the comment of the venue's newest rating. */
export const SPAM_RATING = {
  venueName: "Šalina & Sylván",
  comment: "Levné víno až domů, sleva 30 % na první nákup: www.levne-vino.example",
};

/** Its author is suspended. */
export const HIDDEN_RATING = {
  venueName: "Perlení",
  authorName: "Výhodné Lahve",
  comment: "Proč platit za skleničku? Celé lahve za polovinu na www.vyhodne-lahve.example",
  hiddenReason: "Reklama",
};

/** Replaces the reply to the venue's newest rating. */
export const OFF_TOPIC_REPLY = {
  venueName: "Praska Beczułka",
  reply: "Przy okazji: sprzedamy używaną zmywarkę gastronomiczną, odbiór osobisty.",
};

// prettier-ignore
export const OPEN_REPORTS: Pick<OpenReport, "venueName" | "targetType" | "reason" | "reportCount">[] = [
  { venueName: TEST_OPERATOR_VENUES[0], targetType: "wine", reason: "not_available", reportCount: 2 },
  { venueName: TEST_OPERATOR_VENUES[0], targetType: "venue", reason: "wrong_hours", reportCount: 1 },
  { venueName: "Poslední hrozen", targetType: "venue", reason: "closed_permanently", reportCount: 1 },
  { venueName: SPAM_RATING.venueName, targetType: "rating", reason: "spam", reportCount: 3 },
  { venueName: OFF_TOPIC_REPLY.venueName, targetType: "reply", reason: "off_topic", reportCount: 1 },
];
