import { operatorEvents } from "./operator-events";
import { operatorFeedback } from "./operator-feedback";
import { operatorWines } from "./operator-wines";

export const operator = {
  ...operatorEvents,
  ...operatorFeedback,
  ...operatorWines,
  venues: "Twoje lokale",
  description: "Opis (opcjonalnie)",
  status: {
    approved: "Widoczny dla gości",
    pending: "Czeka na zatwierdzenie",
    hidden: "Ukryty przed gośćmi",
    awaitingPin: "Czeka na pinezkę",
  },
  statusHint: {
    pending:
      "Goście zobaczą lokal po jego zatwierdzeniu. Kartę win i godziny otwarcia możesz przygotować już teraz.",
    hidden:
      "Administrator ukrył ten lokal. Wina, godziny i oceny są zachowane. Kontakt do nas znajdziesz w Profilu.",
  },
  checklist: {
    title: "Uzupełnij profil lokalu",
    progress: "Gotowe: {{completeCount}} z {{totalCount}}",
    wines: "Dodaj wina na kieliszki",
    hours: "Dodaj godziny otwarcia",
    photo: "Dodaj zdjęcie",
    phone: "Dodaj telefon do rezerwacji",
    description: "Opisz swój lokal",
  },
  confirmation: {
    reminder:
      "Karta win nie była potwierdzana przez ostatnie 30 dni, a goście to widzą. Czy nadal jest aktualna?",
    confirmList: "Tak, jest aktualna",
    confirm: "Potwierdź",
    done: "Karta win potwierdzona.",
  },
  links: {
    title: "Dla Twoich gości",
    menu: {
      title: "Wina na kieliszki",
      description: "Zawsze aktualna strona do udostępnienia lub druku",
      share: "Udostępnij kartę win",
    },
    tableCard: {
      title: "Tabliczka na stolik",
      description: "Kod QR do druku, który otwiera kartę win",
      share: "Udostępnij tabliczkę",
    },
    listing: "Zobacz oczami gościa",
  },
  profile: {
    title: "Profil i zdjęcie",
    summary: "Nazwa, adres, kontakt, opis",
    about: "O lokalu",
    descriptionHint: "Jakie wina podajesz i jaki klimat ma lokal?",
  },
  photo: {
    add: "Wybierz zdjęcie",
    replace: "Zmień zdjęcie",
    hint: "Najlepiej wygląda zdjęcie poziome. Opublikujemy je od razu po wybraniu.",
    saved: "Zdjęcie opublikowane.",
    savedUnlisted: "Zdjęcie zapisane. Goście zobaczą je, gdy lokal będzie widoczny.",
    deletion: {
      action: "Usuń zdjęcie",
      title: "Usunąć to zdjęcie?",
      message: "Goście zobaczą zamiast niego ilustrację.",
    },
  },
  hours: {
    title: "Godziny otwarcia",
    hint: "Wybierz dzień, aby ustawić lub skopiować godziny.",
    notSet: "Nie podano",
    isOpen: "Otwarte w tym dniu",
    opens: "Otwarcie",
    closes: "Zamknięcie",
    overnight: "Zamknięcie następnego dnia.",
    allDay: "Otwarte całą dobę.",
    overlap: "Nakłada się na godziny {{opens}}–{{closes}} ({{day}}).",
    add: "Dodaj kolejne godziny",
    remove: "Usuń {{opens}}–{{closes}}",
    copyTo: "Skopiuj na inne dni",
    everyDay: "Codziennie",
    apply: "Zastosuj",
  },
  closures: {
    title: "Dni zamknięcia",
    hint: "Święta, urlop, imprezy zamknięte i inne dni, w które lokal jest nieczynny.",
    startDate: "Pierwszy dzień",
    endDate: "Ostatni dzień",
    add: "Dodaj termin",
    remove: "Usuń termin {{number}}",
  },
  position: {
    action: "Ustaw pinezkę",
    reminder: "Znamy tylko miejscowość. Goście nie znajdą lokalu, dopóki nie zaznaczysz wejścia.",
    introduction: "Zaznacz wejście pod adresem {{address}}. Tu nawigacja zaprowadzi gości.",
  },
  audience: {
    title: "Obserwujący",
    favouriteCount: "Mają lokal w ulubionych",
    subscriberCount: "Subskrybują wydarzenia",
    allNotified: "Liczba odbiorców powiadomienia: {{notifiedCount}}",
    someNotified:
      "Liczba odbiorców powiadomienia: {{notifiedCount}} z {{subscriberCount}}. Pozostali mają wyłączone powiadomienia.",
  },
} as const;
