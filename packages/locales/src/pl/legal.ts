export const legal = {
  writeToUs: "Napisz do nas",
  addressUnavailable: "Nie udało się wczytać adresu. Dotknij, aby spróbować ponownie.",
  documents: {
    "responsible-drinking": {
      title: "Pij odpowiedzialnie",
      introduction:
        "Kieliszek pozwala spróbować dobrego wina bez wypijania całej butelki. Alkohol zawsze wiąże się jednak z ryzykiem: im mniej pijesz, tym jest ono mniejsze.",
      sections: {
        abstinence: {
          heading: "Kiedy nie pić wcale",
          text: "Nie pij, jeśli nie masz 18 lat, jesteś w ciąży lub karmisz piersią, zamierzasz prowadzić samochód lub jechać rowerem albo bierzesz leki, których nie wolno łączyć z alkoholem.",
        },
        moderation: {
          heading: "Przy stole",
          text: "Ustal swój limit z góry. Wybieraj mniejsze porcje, zjedz coś, między kieliszkami pij wodę i zaplanuj powrót do domu.",
        },
        support: {
          heading: "Jeśli coś Cię niepokoi",
          text: "Jeśli martwi Cię Twoje picie lub picie bliskiej osoby, porozmawiaj z lekarzem albo zgłoś się do poradni leczenia uzależnień. Gdy ktoś nie daje się dobudzić lub ma trudności z oddychaniem, natychmiast zadzwoń pod 112.",
        },
      },
    },
    terms: {
      title: "Regulamin",
      introduction:
        "Decivino to bezpłatny przewodnik po lokalach, które podają wino na kieliszki i dbają o jego świeżość. Nie sprzedaje wina, nie przyjmuje rezerwacji ani płatności.",
      sections: {
        account: {
          heading: "Kto może korzystać",
          text: "Musisz mieć ukończone 18 lat. Przeglądanie nie wymaga konta. Aby zapisywać, subskrybować i oceniać, zaloguj się własnym adresem e-mail i nie udostępniaj nikomu kodów. Konto możesz usunąć w każdej chwili.",
        },
        listings: {
          heading: "Wina, ceny i godziny",
          text: "Te informacje wprowadzają lokale i nasi administratorzy. Nie zawsze są aktualne. Obowiązuje to, co lokal poda na miejscu.",
        },
        ratings: {
          heading: "Twoje oceny",
          text: "Oceniaj tylko to, co znasz z własnego doświadczenia. Nie publikuj reklam, obelg, treści niezgodnych z prawem ani cudzych danych osobowych. Teksty pozostają Twoje, a my możemy je pokazywać w Decivino, dopóki ich nie usuniesz.\nPotwierdzamy adres e-mail każdego autora, ale nie weryfikujemy wizyt.",
        },
        operators: {
          heading: "Jeśli prowadzisz lokal",
          text: "Składaj wniosek tylko w imieniu lokalu, który masz prawo reprezentować i który używa systemu konserwacji wina. Odpowiadasz za aktualność danych, prawa do zdjęcia i przestrzeganie lokalnych przepisów o promocji alkoholu. Możesz odpowiadać na oceny, ale nie możesz ich usuwać ani oceniać własnego lokalu.",
        },
        moderation: {
          heading: "Moderacja",
          text: "Stosujemy zasadę zerowej tolerancji wobec niedopuszczalnych treści i obraźliwych zachowań: takie treści usuwamy, a konto autora zawieszamy.\nKażdy użytkownik może zgłosić ocenę lub odpowiedź oraz zablokować autora. W razie naruszenia regulaminu administratorzy mogą ukryć ocenę lub lokal, usunąć odpowiedź i zawiesić możliwość publikowania. Jeśli nie zgadzasz się z decyzją, napisz do nas.",
        },
        availability: {
          heading: "Dostępność i zmiany",
          text: "Decivino może się zmieniać i bywać niedostępne. Aktualny regulamin zawsze znajdziesz tutaj. Nie ogranicza on Twoich ustawowych praw konsumenta.",
        },
      },
    },
    privacy: {
      title: "Polityka prywatności",
      introduction:
        "Decivino przechowuje tylko to, czego potrzebuje do działania. Nie ma w nim reklam ani analityki, a jego strony nie zapisują plików cookie.",
      sections: {
        account: {
          heading: "Co przechowujemy",
          text: "Aby prowadzić Twoje konto, przechowujemy adres e-mail, wyświetlaną nazwę, język, ustawienia powiadomień, czas rozpoczęcia i ostatniego użycia każdej sesji oraz to, co dodasz: ulubione, subskrypcje, oceny, zgłoszenia, zablokowanych autorów, wnioski i prowadzone lokale wraz z Twoją rolą.",
        },
        visibility: {
          heading: "Kto to widzi",
          text: "Twoje oceny są publiczne wraz z notatkami, datą i wyświetlaną nazwą. Twój adres e-mail widzą tylko zespół lokalu, do którego należysz lub masz zaproszenie, oraz nasi administratorzy, aby rozpatrywać wnioski i moderować treści. Lokal widzi, ile osób ma go w ulubionych lub subskrybuje, ale nie widzi, kto to jest.",
        },
        location: {
          heading: "Twoja lokalizacja",
          text: "Jeśli na to pozwolisz, aplikacja odczytuje lokalizację tylko wtedy, gdy z niej korzystasz. Przy wyszukiwaniu wysyła nam wpisany tekst i pozycję zaokrągloną do około 100 metrów. Nie zapisujemy ich w bazie ani w logach. Możesz też szukać według miejscowości.",
        },
        device: {
          heading: "W Twoim telefonie",
          text: "Aplikacja pamięta sesję, ustawienia, ostatnie wyszukiwania, zaokrąglony środek ostatniego obszaru wyszukiwania, wydarzenia dodane do kalendarza, niedokończony import win oraz kopie offline lokali, win, wydarzeń, ocen, ulubionych i subskrypcji. Wylogowanie usuwa listy Twojego konta i import.\nAplikacja dodaje wpisy do kalendarza, ale nie czyta istniejących. Otwiera tylko wybrane przez Ciebie zdjęcia i pliki.",
        },
        browser: {
          heading: "W Twojej przeglądarce",
          text: "W przeglądarce Panel lokalu zapisuje Twoją sesję, język i ostatnio otwarty lokal w pamięci przeglądarki. Sesja jest usuwana po zamknięciu ostatniej karty panelu, chyba że wybierzesz opcję „Nie wylogowuj mnie”. Niedokończony import win jest przechowywany do zamknięcia karty przeglądarki lub wylogowania. Przeglądarka pyta, zanim udostępni Twoją lokalizację, która służy tylko do ustawienia pinezki lokalu.\nStrony publiczne niczego nie zapisują w przeglądarce. Ani panel, ani strony nie używają plików cookie i niczego nie pobierają od innych firm, a z przeglądarki nie są wysyłane raporty o awariach.",
        },
        invitations: {
          heading: "Zaproszenia",
          text: "Właściciel lokalu lub nasz administrator, na podstawie listy naszych klientów, może zaprosić Twój adres do zarządzania lokalem. Adres wraz z lokalem i rolą przechowujemy najwyżej 60 dni. Odrzucenie zaproszenia lub usunięcie konta usuwa go od razu. Przy lokalu zostaje jego nieczytelny skrót, aby kolejny import listy nie zaprosił Cię drugi raz.",
        },
        mail: {
          heading: "E-maile",
          text: "Osobom prowadzącym lokale i administratorom wysyłamy podsumowania i zapisujemy czas wysłania ostatniego. Wyłączysz je w ustawieniach powiadomień lub z poziomu dowolnego podsumowania. O ukryciu lokalu i utracie dostępu informujemy zawsze. Nasze e-maile nie zawierają elementów śledzących.",
        },
        providers: {
          heading: "Inne usługi",
          text: "Mapy dostarcza Apple na iPhonie i Google na Androidzie. Na własnych zasadach otrzymują Twój adres IP i oglądany obszar. Nasze e-maile przechodzą przez serwer pocztowy.\nJeśli zezwolisz na powiadomienia, zapiszemy token Twojego telefonu. Powiadomienia dostarcza Apple lub Google.\nW razie awarii aplikacja może wysłać do Sentry typ błędu, jego miejsce w kodzie oraz wersję aplikacji i systemu. Raport nie zawiera adresu e-mail, lokalizacji ani żadnych wpisanych treści.",
        },
        retention: {
          heading: "Jak długo przechowujemy dane",
          text: "Kod jest ważny 10 minut, a sesja wygasa po 90 dniach bezczynności. Aby ograniczyć nadużycia, przez około dobę liczymy próby, używając nieczytelnego skrótu Twojego adresu e-mail i IP.\nPozostałe dane zostają, dopóki nie usuniesz ich lub konta. Dane, wina, wydarzenia i odpowiedzi opublikowane w imieniu lokalu pozostają przy lokalu, bez powiązania z Tobą.",
        },
        rights: {
          heading: "Twoje prawa",
          text: "W Profilu możesz zmienić nazwę, wyeksportować dane i usunąć konto. Usuniesz je też na naszej stronie. Aby sprostować inne dane, ograniczyć ich przetwarzanie lub wnieść sprzeciw, napisz do nas. Możesz złożyć skargę do organu nadzorczego, w Polsce do Prezesa Urzędu Ochrony Danych Osobowych.",
        },
      },
    },
    contact: {
      title: "Kontakt",
      introduction:
        "Napisz do nas, jeśli masz pytanie lub prośbę dotyczącą swoich danych albo chcesz odwołać się od decyzji. W sprawach konta pisz z adresu, którym się logujesz.",
      sections: {
        reservations: {
          heading: "Rezerwacje",
          text: "Zadzwoń bezpośrednio do lokalu. Nie przyjmujemy rezerwacji.",
        },
        corrections: {
          heading: "Coś się nie zgadza?",
          text: "Błędne godziny lub brak wina zgłoś w aplikacji, przy danym lokalu lub winie. Zgłoszenie trafi do lokalu i do nas.",
        },
        operators: {
          heading: "Dla lokali",
          text: "Jeśli używasz systemu konserwacji wina, złóż wniosek o dodanie lokalu w aplikacji, w zakładce Profil. Decyzję wyślemy e-mailem.",
        },
      },
    },
    licences: {
      title: "Licencje",
      introduction: "Decivino korzysta z pracy, którą inni udostępnili na otwartych licencjach.",
      sections: {
        places: {
          heading: "Nazwy miejscowości",
          text: "Wyszukiwarka miejsc korzysta z danych GeoNames na licencji Creative Commons Uznanie autorstwa 4.0 (CC BY 4.0) oraz z Państwowego Rejestru Nazw Geograficznych (PRNG) w zbiorze polskie-miejscowosci autorstwa jjbartek (CC BY). Dane przefiltrowaliśmy, zindeksowaliśmy na nowo i uzupełniliśmy o kolejne miejsca.",
        },
        fonts: {
          heading: "Kroje pisma",
          text: "Fraunces © 2018 The Fraunces Project Authors. DM Sans © 2014 The DM Sans Project Authors. Obu krojów używamy na licencji SIL Open Font License 1.1.",
        },
        icons: {
          heading: "Ikony",
          text: "Aplikacja używa ikon Material Design Icons grupy Pictogrammers na licencji Apache License 2.0.",
        },
        software: {
          heading: "Oprogramowanie",
          text: "Decivino działa dzięki otwartemu oprogramowaniu, w tym projektom React Native, Expo, React Native Paper i Hono na licencji MIT.",
        },
      },
    },
  },
} as const;
