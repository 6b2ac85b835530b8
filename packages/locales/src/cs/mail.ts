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
    decision: "Žádost jsme ověřili a podnik {{venueName}} teď můžete spravovat.",
    nextStep:
      "V aplikaci otevřete Profil a v části Správa podniku doplňte otevírací dobu, vinný lístek a akce.",
  },
  claimRejected: {
    subject: "Vaše žádost o správu podniku {{venueName}} v aplikaci Decivino",
    heading: "Vaši žádost jsme nemohli schválit",
    decision:
      "Žádost o správu podniku {{venueName}} jsme posoudili a museli ji zamítnout z tohoto důvodu:",
    nextStep: "Pokud se něco změní, můžete nám z aplikace poslat novou žádost.",
  },
} as const;
