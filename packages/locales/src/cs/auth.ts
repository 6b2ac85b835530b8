export const auth = {
  dialogLabel: "Přihlášení",
  email: {
    title: "Přihlaste se",
    message:
      "E-mailem vám pošleme šestimístný kód, heslo nepotřebujete. Pokud ještě nemáte účet, založíme vám ho.",
    expiredTitle: "Přihlaste se znovu",
    expiredMessage: "Vaše přihlášení vypršelo. Přihlaste se a pokračujte tam, kde jste skončili.",
    label: "E-mail",
    submit: "Poslat kód",
    consent:
      "Pokračováním přijímáte podmínky používání a berete na vědomí zásady ochrany soukromí.",
  },
  code: {
    title: "Podívejte se do e-mailu",
    message: "Kód jsme poslali na {{email}}. Platí 10 minut.",
    label: "Šestimístný kód",
    incomplete: "Zadejte všech šest číslic.",
    resend: "Poslat nový kód",
    resendIn: "Nový kód lze poslat za {{seconds}} s",
    resent: "Nový kód je na cestě. Zkontrolujte i nevyžádanou poštu.",
  },
  name: {
    title: "Jak vám máme říkat?",
    message: "Toto jméno se zobrazí u vašich hodnocení. Váš e-mail ostatní neuvidí.",
    submit: "Pokračovat",
  },
} as const;
