import { operatorEvents } from "./operator-events";
import { operatorFeedback } from "./operator-feedback";
import { operatorWines } from "./operator-wines";

export const operator = {
  ...operatorEvents,
  ...operatorFeedback,
  ...operatorWines,
  venues: "Vaše podniky",
  description: "Popis (nepovinné)",
  status: {
    approved: "Viditelný pro hosty",
    pending: "Čeká na schválení",
    hidden: "Skrytý před hosty",
    awaitingPin: "Čeká na špendlík",
  },
  statusHint: {
    pending:
      "Hosté podnik uvidí, jakmile ho schválíme. Vinný lístek a otevírací dobu si můžete připravit už teď.",
    hidden:
      "Administrátor tento podnik skryl. Vína, otevírací doba i hodnocení zůstávají uložené. Kontakt na nás najdete v Profilu.",
  },
  checklist: {
    title: "Doplňte profil podniku",
    progress: "Hotovo {{completeCount}} z {{totalCount}}",
    wines: "Přidejte vína po skleničce",
    hours: "Přidejte otevírací dobu",
    photo: "Přidejte fotku",
    phone: "Přidejte telefon pro rezervace",
    description: "Popište svůj podnik",
  },
  confirmation: {
    reminder:
      "Vinný lístek nebyl za posledních 30 dní potvrzen a hosté to vidí. Je stále aktuální?",
    confirmList: "Ano, je aktuální",
    confirm: "Potvrdit",
    done: "Vinný lístek je potvrzený.",
  },
  links: {
    title: "Pro vaše hosty",
    menu: {
      title: "Vína po skleničce",
      description: "Vždy aktuální stránka ke sdílení i tisku",
      share: "Sdílet vinný lístek",
    },
    tableCard: {
      title: "Kartička na stůl",
      description: "QR kód k vytištění, který otevře váš lístek",
      share: "Sdílet kartičku na stůl",
    },
    listing: "Zobrazit očima hosta",
  },
  profile: {
    title: "Profil a fotka",
    summary: "Název, adresa, kontakt, popis",
    about: "O podniku",
    descriptionHint: "Co naléváte a jak to u vás vypadá?",
  },
  photo: {
    add: "Vybrat fotku",
    replace: "Změnit fotku",
    hint: "Nejlépe vypadá fotka na šířku. Zveřejní se, jakmile ji vyberete.",
    saved: "Fotka je zveřejněná.",
    savedUnlisted: "Fotka je uložená. Hosté ji uvidí po zveřejnění podniku.",
    deletion: {
      action: "Smazat fotku",
      title: "Smazat tuto fotku?",
      message: "Hosté místo ní uvidí ilustraci.",
    },
  },
  hours: {
    title: "Otevírací doba",
    hint: "Vyberte den a nastavte nebo zkopírujte jeho časy.",
    notSet: "Nezadáno",
    isOpen: "V tento den otevřeno",
    opens: "Otevírá",
    closes: "Zavírá",
    overnight: "Zavírá až následující den.",
    allDay: "Otevřeno 24 hodin.",
    overlap: "Překrývá se s časem {{opens}}–{{closes}} ({{day}}).",
    add: "Přidat další čas",
    remove: "Odebrat {{opens}}–{{closes}}",
    copyTo: "Zkopírovat na další dny",
    everyDay: "Každý den",
    apply: "Použít",
  },
  closures: {
    title: "Mimořádně zavřeno",
    hint: "Svátky, dovolená, soukromé akce a další dny, kdy neotevřete.",
    startDate: "První den",
    endDate: "Poslední den",
    add: "Přidat termín",
    remove: "Odebrat {{number}}. termín",
  },
  position: {
    action: "Umístit špendlík",
    reminder: "Známe jen obec. Dokud neoznačíte vchod, hosté podnik nenajdou.",
    introduction: "Označte vchod na adrese {{address}}. Sem povede hosty navigace.",
  },
  audience: {
    title: "Vaši příznivci",
    favouriteCount: "Mají podnik v oblíbených",
    subscriberCount: "Odebírají akce",
    allNotified: "Počet příjemců oznámení: {{notifiedCount}}",
    someNotified:
      "Počet příjemců oznámení: {{notifiedCount}} z {{subscriberCount}}. Ostatní mají oznámení vypnutá.",
  },
} as const;
