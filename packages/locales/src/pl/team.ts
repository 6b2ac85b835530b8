export const team = {
  title: "Zespół",
  summary: "Kto może zarządzać lokalem",
  introduction: "Właściciele zapraszają i usuwają osoby. Personel może robić wszystko inne.",
  noOwner: "Ten lokal nie ma właściciela. Może go zaprosić administrator.",
  invitations: "Zaproszenia",
  role: {
    owner: "Właściciel",
    staff: "Personel",
  },
  ownRole: "{{roleName}} (Ty)",
  roleHint: {
    owner: "Właściciel edytuje wina, godziny i wydarzenia oraz zaprasza personel.",
    staff: "Personel edytuje wina, godziny i wydarzenia, ale nie może nikogo zapraszać ani usuwać.",
  },
  invite: {
    action: {
      owner: "Zaproś właściciela",
      staff: "Zaproś personel",
    },
    submit: "Wyślij zaproszenie",
    done: "Wysyłamy zaproszenie na adres {{email}}.",
  },
  invitation: {
    validUntil: "Ważne do {{date}}",
    expired: "Wygasło {{date}}",
    resend: "Wyślij ponownie",
    revoke: "Cofnij zaproszenie",
    revoked: "Zaproszenie cofnięte.",
  },
  received: {
    tag: {
      owner: "Zaproszenie dla właściciela",
      staff: "Zaproszenie dla personelu",
    },
    accept: "Przyjmij",
    decline: "Odrzuć",
    declineTitle: "Odrzucić zaproszenie?",
    declineMessage: "Do zarządzania lokalem {{name}} potrzebne będzie nowe zaproszenie.",
    declined: "Zaproszenie odrzucone.",
    empty: "Brak aktywnych zaproszeń",
    emptyHint:
      "Korzystasz z konta {{email}}. Jeśli czekasz na zaproszenie, zaloguj się adresem, na który je wysłano, lub poproś o nowe.",
  },
  removal: {
    action: "Usuń z zespołu",
    hint: "Konto {{email}} straci dostęp i otrzyma powód e-mailem. Wina i wydarzenia pozostaną.",
    done: "Dostęp został odebrany.",
  },
  leave: {
    action: "Opuść zespół",
    title: "Opuścić zespół?",
    message: "Bez nowego zaproszenia nie wrócisz do zarządzania tym lokalem.",
    lastOwnerMessage:
      "Lokal nie ma innego właściciela. Pozostanie bez zmian, ale zaprosić do niego będzie mógł tylko administrator.",
    confirm: "Opuść",
    done: "Nie należysz już do zespołu.",
  },
  counts: {
    guestReportCount: "Otwarte zgłoszenia gości",
    adminQueueCount: "Czeka na decyzję",
    pendingClaimCount: "Czeka na naszą odpowiedź",
  },
  mail: {
    title: "E-maile",
    operatorDigest: {
      title: "Nowości z Twoich lokali",
      description:
        "Nowe oceny, zgłoszenia gości i niepotwierdzona karta win. Najwyżej raz dziennie.",
    },
    adminDigest: {
      title: "Oczekujące wnioski i zgłoszenia",
      description: "Jedno podsumowanie w ciągu godziny.",
    },
  },
} as const;
