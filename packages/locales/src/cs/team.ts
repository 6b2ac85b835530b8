export const team = {
  title: "Tým",
  summary: "Kdo může podnik spravovat",
  introduction: "Majitelé zvou a odebírají lidi. Personál může dělat vše ostatní.",
  noOwner: "Podnik nemá majitele. Pozvat ho může administrátor.",
  invitations: "Pozvánky",
  role: {
    owner: "Majitel",
    staff: "Personál",
  },
  ownRole: "{{roleName}} (vy)",
  roleHint: {
    owner: "Majitel upravuje vína, otevírací dobu i akce a zve svůj personál.",
    staff: "Personál upravuje vína, otevírací dobu i akce, ale nemůže nikoho zvát ani odebírat.",
  },
  invite: {
    action: {
      owner: "Pozvat majitele",
      staff: "Pozvat personál",
    },
    submit: "Odeslat pozvánku",
    done: "Pozvánku posíláme na {{email}}.",
  },
  invitation: {
    validUntil: "Platí do {{date}}",
    expired: "Vypršela {{date}}",
    resend: "Poslat znovu",
    revoke: "Zrušit pozvánku",
    revoked: "Pozvánka je zrušená.",
  },
  received: {
    tag: {
      owner: "Pozvánka pro majitele",
      staff: "Pozvánka pro personál",
    },
    accept: "Přijmout",
    decline: "Odmítnout",
    declineTitle: "Odmítnout pozvánku?",
    declineMessage: "Ke správě podniku {{name}} pak budete potřebovat novou pozvánku.",
    declined: "Pozvánka je odmítnutá.",
    empty: "Žádné platné pozvánky",
    emptyHint:
      "Jste přihlášeni jako {{email}}. Pokud pozvánku čekáte, přihlaste se adresou, na kterou přišla, nebo požádejte o novou.",
  },
  removal: {
    action: "Odebrat z týmu",
    hint: "Účet {{email}} ztratí přístup a důvod dostane e-mailem. Vína i akce zůstanou.",
    done: "Přístup byl odebrán.",
  },
  leave: {
    action: "Opustit tým",
    title: "Opustit tým?",
    message: "Bez nové pozvánky už tento podnik nebudete moct spravovat.",
    lastOwnerMessage:
      "Jiného majitele podnik nemá. Zůstane beze změny, ale pozvat do něj někoho bude moct jen administrátor.",
    confirm: "Opustit",
    done: "Tým jste opustili.",
  },
  counts: {
    guestReportCount: "Hlášení hostů k řešení",
    adminQueueCount: "Čeká na rozhodnutí",
    pendingClaimCount: "Čeká na naši odpověď",
  },
  mail: {
    title: "E-maily",
    operatorDigest: {
      title: "Novinky z vašich podniků",
      description:
        "Nová hodnocení, hlášení hostů a nepotvrzený vinný lístek. Nejvýše jednou denně.",
    },
    adminDigest: {
      title: "Čekající žádosti a hlášení",
      description: "Jeden souhrn do hodiny.",
    },
  },
} as const;
