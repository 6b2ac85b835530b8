export const mail = {
  footer: "Decivino – dobré víno po skleničce. Máte dotaz? Napište nám na {{contactEmail}}",
  signIn: {
    subject: "{{code}} je váš kód pro Decivino",
    heading: "Váš ověřovací kód",
    instruction:
      "Zadáním tohoto kódu v Decivinu potvrdíte svou e-mailovou adresu. Platí {{minutes}} minut a lze ho použít jen jednou.",
    warning: "Kód nikomu nesdělujte. Pokud jste o něj nežádali, můžete tento e-mail ignorovat.",
  },
  claimApproved: {
    subject: "Podnik {{venueName}} už můžete spravovat v aplikaci Decivino",
    heading: "Vaši žádost jsme schválili",
    decision: "Žádost jsme ověřili a tento podnik teď můžete spravovat.",
    action: "Otevřít správu v prohlížeči",
    nextStep:
      "V aplikaci otevřete Profil a v části Správa podniku doplňte otevírací dobu, vinný lístek a akce.",
  },
  claimRejected: {
    subject: "Vaše žádost o správu podniku {{venueName}} v aplikaci Decivino",
    heading: "Vaši žádost jsme nemohli schválit",
    decision: "Žádost o správu tohoto podniku jsme posoudili a museli ji zamítnout.",
    nextStep: "Pokud se něco změní, můžete žádost upravit a poslat znovu.",
  },
  reason: "Důvod: {{reason}}",
  invitation: {
    subject: "Pozvánka ke správě podniku {{venueName}} v aplikaci Decivino",
    branchesSubject: "Pozvánka ke správě podniku {{venueName}} a dalších v aplikaci Decivino",
    heading: "Máte pozvánku",
    introduction:
      "Decivino je bezplatný průvodce podniky, které nalévají dobře uchované víno po skleničce. Zveme vás ke správě:",
    role: {
      owner: "Jako majitel můžete upravovat vína, otevírací dobu i akce a zvát svůj personál.",
      staff: "Jako člen personálu můžete upravovat vína, otevírací dobu i akce.",
    },
    pin: "Po přijetí označte na mapě vchod. Do té doby hosté podnik nenajdou.",
    instruction: "Pozvánku přijmete po přihlášení adresou {{email}} v prohlížeči nebo v aplikaci.",
    action: "Otevřít pozvánku",
    expiry:
      "Pozvánka platí {{days}} dní. Pokud jste ji nečekali, můžete tento e-mail ignorovat. Účet vzniká až přihlášením.",
  },
  venueHidden: {
    subject: "Podnik {{venueName}} je v aplikaci Decivino skrytý",
    heading: "Administrátor váš podnik skryl",
    explanation:
      "Hosté ho teď nevidí. Vína, otevírací doba i hodnocení zůstávají uložené. Pokud s rozhodnutím nesouhlasíte, napište nám.",
  },
  venueRestored: {
    subject: "Podnik {{venueName}} je v aplikaci Decivino opět zveřejněný",
    heading: "Administrátor váš podnik obnovil",
    explanation: "Hosté ho opět vidí i s víny, otevírací dobou a hodnocením.",
  },
  removedByAdmin: {
    subject: "Váš přístup k podniku {{venueName}} v aplikaci Decivino skončil",
    heading: "Administrátor vám odebral přístup",
    explanation:
      "Tento podnik už nemůžete spravovat. Účet vám zůstává. Pokud s rozhodnutím nesouhlasíte, napište nám.",
  },
  removedByOwner: {
    subject: "Váš přístup k podniku {{venueName}} v aplikaci Decivino skončil",
    heading: "Majitel vás odebral z týmu",
    explanation:
      "Tento podnik už nemůžete spravovat. Účet vám zůstává a majitel vás může pozvat znovu.",
  },
  operatorDigest: {
    subject: "Nová zpětná vazba od hostů v aplikaci Decivino",
    heading: "Novinky od vašich hostů",
    feedback: "Nová hodnocení: {{itemCount}}",
    reports: "Nová hlášení hostů: {{itemCount}}",
    wines: "Vinný lístek nebyl 30 dní potvrzen. Zkontrolujte ho a potvrďte.",
  },
  confirmationReminder: {
    subject: "Je váš vinný lístek v aplikaci Decivino stále aktuální?",
    heading: "Je váš vinný lístek stále aktuální?",
  },
  adminDigest: {
    subject: "V aplikaci Decivino čeká na rozhodnutí: {{itemCount}}",
    heading: "Čeká na vaše rozhodnutí",
    claims: "Žádosti: {{itemCount}}",
    reports: "Hlášení: {{itemCount}}",
    action: "Otevřít administraci",
  },
  unsubscribe: {
    action: "Vypnout tyto e-maily",
    title: "Vypnout tyto e-maily?",
    done: "Tyto e-maily jsou vypnuté",
    operatorDigest:
      "O nových hodnoceních, hlášeních hostů ani nepotvrzeném lístku vám psát nebudeme.",
    adminDigest: "O čekajících žádostech a hlášeních vám psát nebudeme.",
    reversal: "Znovu je zapnete v nastavení oznámení.",
  },
} as const;
