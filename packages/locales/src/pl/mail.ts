export const mail = {
  footer: "Decivino – dobre wino na kieliszki. Masz pytanie? Napisz na {{contactEmail}}",
  signIn: {
    subject: "{{code}} to Twój kod do Decivino",
    heading: "Twój kod weryfikacyjny",
    instruction:
      "Wpisz ten kod w Decivino, aby potwierdzić swój adres e-mail. Kod jest jednorazowy i ważny przez {{minutes}} minut.",
    warning:
      "Nie podawaj nikomu tego kodu. Jeśli prośba o kod nie pochodzi od Ciebie, zignoruj tę wiadomość.",
  },
  claimApproved: {
    subject: "Możesz już zarządzać lokalem {{venueName}} w Decivino",
    heading: "Twój wniosek został zatwierdzony",
    decision: "Rozpatrzyliśmy wniosek i od teraz możesz zarządzać lokalem {{venueName}}.",
    nextStep:
      "W aplikacji otwórz Profil, a potem Panel lokalu, aby dodać godziny otwarcia, kartę win i wydarzenia.",
  },
  claimRejected: {
    subject: "Twój wniosek dotyczący lokalu {{venueName}} w Decivino",
    heading: "Nie mogliśmy zatwierdzić Twojego wniosku",
    decision:
      "Rozpatrzyliśmy wniosek dotyczący lokalu {{venueName}} i musieliśmy go odrzucić z następującego powodu:",
    nextStep: "Jeśli coś się zmieni, możesz wysłać nowy wniosek z aplikacji.",
  },
} as const;
