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
    decision: "Rozpatrzyliśmy wniosek i od teraz możesz zarządzać tym lokalem.",
    action: "Otwórz panel w przeglądarce",
    nextStep:
      "W aplikacji otwórz Profil, a potem Panel lokalu, aby dodać godziny otwarcia, kartę win i wydarzenia.",
  },
  claimRejected: {
    subject: "Twój wniosek dotyczący lokalu {{venueName}} w Decivino",
    heading: "Nie mogliśmy zatwierdzić Twojego wniosku",
    decision: "Rozpatrzyliśmy wniosek dotyczący tego lokalu i musieliśmy go odrzucić.",
    nextStep: "Jeśli coś się zmieni, możesz poprawić wniosek i wysłać go ponownie.",
  },
  reason: "Powód: {{reason}}",
  invitation: {
    subject: "Zaproszenie do zarządzania lokalem {{venueName}} w Decivino",
    branchesSubject: "Zaproszenie do zarządzania lokalem {{venueName}} i innymi w Decivino",
    heading: "Masz zaproszenie",
    introduction:
      "Decivino to bezpłatny przewodnik po lokalach, które podają dobrze przechowywane wino na kieliszki. Zapraszamy Cię do zarządzania:",
    role: {
      owner:
        "W roli właściciela możesz edytować wina, godziny i wydarzenia oraz zapraszać personel.",
      staff: "Jako personel możesz edytować wina, godziny i wydarzenia.",
    },
    pin: "Po przyjęciu zaproszenia zaznacz wejście na mapie. Do tego czasu goście nie znajdą lokalu.",
    instruction:
      "Aby przyjąć zaproszenie, zaloguj się adresem {{email}} w przeglądarce lub w aplikacji.",
    action: "Otwórz zaproszenie",
    expiry:
      "Zaproszenie jest ważne {{days}} dni. Jeśli to pomyłka, zignoruj tę wiadomość. Konto powstaje dopiero po zalogowaniu.",
  },
  venueHidden: {
    subject: "Lokal {{venueName}} został ukryty w Decivino",
    heading: "Administrator ukrył Twój lokal",
    explanation:
      "Goście go teraz nie widzą. Wina, godziny i oceny są zachowane. Jeśli uważasz, że to błąd, napisz do nas.",
  },
  venueRestored: {
    subject: "Lokal {{venueName}} jest znów widoczny w Decivino",
    heading: "Administrator przywrócił Twój lokal",
    explanation: "Goście znów go widzą, razem z winami, godzinami i ocenami.",
  },
  removedByAdmin: {
    subject: "Nie masz już dostępu do lokalu {{venueName}} w Decivino",
    heading: "Administrator odebrał Ci dostęp",
    explanation:
      "Nie możesz już zarządzać tym lokalem. Twoje konto pozostaje. Jeśli uważasz, że to błąd, napisz do nas.",
  },
  removedByOwner: {
    subject: "Nie masz już dostępu do lokalu {{venueName}} w Decivino",
    heading: "Właściciel usunął Cię z zespołu",
    explanation:
      "Nie możesz już zarządzać tym lokalem. Twoje konto pozostaje, a właściciel może zaprosić Cię ponownie.",
  },
  operatorDigest: {
    subject: "Nowe opinie Twoich gości w Decivino",
    heading: "Nowości od Twoich gości",
    feedback: "Nowe oceny: {{itemCount}}",
    reports: "Nowe zgłoszenia gości: {{itemCount}}",
    wines: "Karta win nie była potwierdzana od 30 dni. Sprawdź ją i potwierdź.",
  },
  confirmationReminder: {
    subject: "Czy Twoja karta win w Decivino jest nadal aktualna?",
    heading: "Czy karta win jest nadal aktualna?",
  },
  adminDigest: {
    subject: "W Decivino czeka na decyzję: {{itemCount}}",
    heading: "Czeka na Twoją decyzję",
    claims: "Wnioski: {{itemCount}}",
    reports: "Zgłoszenia: {{itemCount}}",
    action: "Otwórz administrację",
  },
  unsubscribe: {
    action: "Wyłącz te e-maile",
    title: "Wyłączyć te e-maile?",
    done: "Te e-maile są wyłączone",
    operatorDigest:
      "Nie będziemy pisać o nowych ocenach, zgłoszeniach gości ani niepotwierdzonej karcie.",
    adminDigest: "Nie będziemy pisać o oczekujących wnioskach i zgłoszeniach.",
    reversal: "Włączysz je ponownie w ustawieniach powiadomień.",
  },
} as const;
