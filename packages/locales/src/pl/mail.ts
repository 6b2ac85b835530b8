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
    heading: "Twoje zgłoszenie zostało zatwierdzone",
    decision: "Sprawdziliśmy zgłoszenie i od teraz możesz zarządzać lokalem {{venueName}}.",
    nextStep:
      "W aplikacji otwórz Profil, a potem Panel lokalu, aby dodać godziny otwarcia, kartę win i wydarzenia.",
  },
  claimRejected: {
    subject: "Twoje zgłoszenie lokalu {{venueName}} w Decivino",
    heading: "Nie mogliśmy zatwierdzić Twojego zgłoszenia",
    decision:
      "Sprawdziliśmy zgłoszenie dotyczące lokalu {{venueName}} i musieliśmy je odrzucić z tego powodu:",
    nextStep: "Jeśli coś się zmieni, możesz wysłać nowe zgłoszenie z aplikacji.",
  },
} as const;
