export const auth = {
  dialogLabel: "Logowanie",
  email: {
    title: "Zaloguj się do Decivino",
    message:
      "Wyślemy Ci e-mailem sześciocyfrowy kod, hasło nie jest potrzebne. Jeśli nie masz konta, założymy je.",
    expiredTitle: "Zaloguj się ponownie",
    expiredMessage: "Twoja sesja wygasła. Zaloguj się, aby wrócić do przerwanej czynności.",
    label: "E-mail",
    submit: "Wyślij kod",
    consent:
      "Kontynuując, akceptujesz regulamin i potwierdzasz zapoznanie się z polityką prywatności.",
  },
  code: {
    title: "Sprawdź pocztę",
    message: "Wysłaliśmy kod na adres {{email}}. Jest ważny przez 10 minut.",
    label: "Sześciocyfrowy kod",
    incomplete: "Wpisz wszystkie sześć cyfr.",
    resend: "Wyślij nowy kod",
    resendIn: "Nowy kod można wysłać za {{seconds}} s",
    resent: "Nowy kod jest w drodze. Sprawdź też folder ze spamem.",
  },
  name: {
    title: "Jak się do Ciebie zwracać?",
    message: "Ta nazwa pojawi się przy Twoich ocenach. Inni nie zobaczą Twojego adresu e-mail.",
    submit: "Dalej",
  },
} as const;
