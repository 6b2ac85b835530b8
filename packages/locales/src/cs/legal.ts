export const legal = {
  writeToUs: "Napište nám",
  addressUnavailable: "Adresu se nepodařilo načíst. Klepnutím to zkusíte znovu.",
  documents: {
    "responsible-drinking": {
      title: "Pijte s rozumem",
      introduction:
        "Díky skleničce ochutnáte dobré víno, aniž byste museli dopít lahev. Alkohol ale nikdy není bez rizika: čím méně pijete, tím je riziko menší.",
      sections: {
        abstinence: {
          heading: "Kdy nepít vůbec",
          text: "Nepijte, pokud vám ještě nebylo 18 let, jste těhotná nebo kojíte, chystáte se řídit či jet na kole nebo užíváte léky, které se s alkoholem nesnášejí.",
        },
        moderation: {
          heading: "U stolu",
          text: "Svou míru si určete předem. Dejte si menší skleničku, něco snězte, prokládejte víno vodou a naplánujte si cestu domů.",
        },
        support: {
          heading: "Když máte obavy",
          text: "Pokud vám dělá starosti vaše pití nebo pití někoho blízkého, obraťte se na lékaře či adiktologickou poradnu. Když někoho nelze probudit nebo špatně dýchá, volejte ihned 112.",
        },
      },
    },
    terms: {
      title: "Podmínky používání",
      introduction:
        "Decivino je bezplatný průvodce podniky, které nalévají víno po skleničce a dbají o jeho svěžest. Víno neprodává a nepřijímá rezervace ani platby.",
      sections: {
        account: {
          heading: "Kdo může Decivino používat",
          text: "Musí vám být alespoň 18 let. K prohlížení účet nepotřebujete. Chcete-li ukládat, odebírat nebo hodnotit, přihlaste se vlastní e-mailovou adresou a kódy nikomu nesdělujte. Účet můžete kdykoli smazat.",
        },
        listings: {
          heading: "Vína, ceny a otevírací doba",
          text: "Tyto údaje zadávají podniky a naši administrátoři. Nemusí být vždy aktuální. Platí to, co vám podnik sdělí na místě.",
        },
        ratings: {
          heading: "Vaše hodnocení",
          text: "Hodnoťte jen to, co jste sami vyzkoušeli. Nezveřejňujte reklamu, urážky, nic nezákonného ani cizí osobní údaje. Texty zůstávají vaše a dovolujete nám je v Decivinu zobrazovat, dokud je nesmažete.\nU každého autora ověřujeme e-mailovou adresu, návštěvu podniku ale ne.",
        },
        operators: {
          heading: "Pokud provozujete podnik",
          text: "Žádejte jen o správu podniku, který smíte zastupovat a který používá systém na uchování vína. Odpovídáte za správnost údajů, za práva k fotografii i za dodržování místních pravidel pro propagaci alkoholu. Na hodnocení můžete odpovídat, ale nemůžete je mazat ani hodnotit vlastní podnik.",
        },
        moderation: {
          heading: "Moderování",
          text: "Vůči závadnému obsahu a urážlivému chování uplatňujeme nulovou toleranci: takový obsah odstraníme a jeho autorovi pozastavíme možnost přispívat.\nKaždý člen může nahlásit hodnocení či odpověď a zablokovat autora. Při porušení těchto podmínek mohou naši administrátoři skrýt hodnocení nebo podnik, odstranit odpověď a pozastavit účtu možnost přispívat. Pokud s rozhodnutím nesouhlasíte, napište nám.",
        },
        availability: {
          heading: "Dostupnost a změny",
          text: "Decivino se může měnit a občas nemusí být dostupné. Platné podmínky najdete vždy zde. Nijak neomezují práva, která jako spotřebitel máte ze zákona.",
        },
      },
    },
    privacy: {
      title: "Ochrana soukromí",
      introduction:
        "Decivino uchovává jen to, co potřebuje k fungování. Neobsahuje reklamu ani analytiku a jeho webové stránky neukládají cookies.",
      sections: {
        account: {
          heading: "Co ukládáme",
          text: "Abychom mohli vést váš účet, ukládáme e-mailovou adresu, zobrazované jméno, jazyk, nastavení oznámení, čas vzniku a posledního použití každého přihlášení a to, co sami přidáte: oblíbené podniky, odběry, hodnocení, hlášení, zablokované autory, žádosti o správu a podniky, které provozujete, včetně vaší role v nich.",
        },
        visibility: {
          heading: "Kdo to vidí",
          text: "Vaše hodnocení jsou veřejná včetně poznámek, data a zobrazovaného jména. Vaši e-mailovou adresu vidí jen tým podniku, do kterého patříte nebo máte pozvánku, a naši administrátoři, aby mohli vyřizovat žádosti a moderovat. Podnik vidí, kolik členů ho má v oblíbených nebo odebírá jeho akce, ale nevidí, kdo to je.",
        },
        location: {
          heading: "Vaše poloha",
          text: "Pokud to povolíte, aplikace zjišťuje polohu jen ve chvíli, kdy ji používáte. Při hledání nám posílá hledaný text a polohu zaokrouhlenou zhruba na 100 metrů. Ani jedno neukládáme ani nezaznamenáváme. Hledat můžete i podle obce.",
        },
        device: {
          heading: "Ve vašem telefonu",
          text: "Aplikace si pamatuje přihlášení, nastavení, nedávná hledání, zaokrouhlený střed posledního hledání, akce přidané do kalendáře, nedokončený import vín a offline kopie podniků, vín, akcí, hodnocení, oblíbených a odběrů. Odhlášením se seznamy vašeho účtu i import odstraní.\nDo kalendáře aplikace zapisuje, ale události v něm nečte. Otevírá jen fotografie a soubory, které sami vyberete.",
        },
        browser: {
          heading: "Ve vašem prohlížeči",
          text: "V prohlížeči ukládá Správa podniku vaše přihlášení, jazyk a naposledy otevřený podnik do úložiště prohlížeče. Přihlášení se smaže, jakmile zavřete její poslední kartu, pokud nezvolíte, že chcete zůstat přihlášeni. Nedokončený import vín zůstává uložený, dokud nezavřete jeho kartu nebo se neodhlásíte. Než prohlížeč předá vaši polohu, zeptá se; poloha slouží jen k umístění špendlíku podniku.\nVeřejné stránky do prohlížeče nic neukládají. Správa podniku ani veřejné stránky nepoužívají cookies a nic nenačítají od jiných společností; z prohlížeče se neodesílají hlášení o pádech.",
        },
        invitations: {
          heading: "Pozvánky",
          text: "Majitel podniku nebo náš administrátor podle seznamu našich zákazníků může vaši adresu pozvat ke správě podniku. Adresu s podnikem a rolí uchováváme nejvýše 60 dní. Odmítnutím pozvánky nebo smazáním účtu ji odstraníte hned. U podniku zůstane její nečitelný otisk, aby vás další import seznamu nepozval podruhé.",
        },
        mail: {
          heading: "E-maily",
          text: "Provozovatelům a administrátorům posíláme souhrny a ukládáme, kdy odešel poslední. Vypnete je v nastavení oznámení nebo přímo z kteréhokoli souhrnu. O skrytí podniku a o konci přístupu vás informujeme vždy. Naše e-maily neobsahují žádné sledování.",
        },
        providers: {
          heading: "Další služby",
          text: "Mapy poskytuje na iPhonu Apple a na Androidu Google. Podle svých vlastních zásad dostávají vaši IP adresu a oblast, kterou si prohlížíte. Naše e-maily procházejí poštovním serverem.\nPokud povolíte oznámení, uložíme si token vašeho telefonu. Oznámení pak doručuje Apple nebo Google.\nKdyž aplikace selže, může službě Sentry odeslat typ chyby, její místo v kódu a verzi aplikace a systému. Zpráva o chybě neobsahuje e-mailovou adresu, polohu ani nic, co jste napsali.",
        },
        retention: {
          heading: "Jak dlouho údaje uchováváme",
          text: "Kód platí 10 minut a přihlášení končí po 90 dnech nečinnosti. Kvůli ochraně před zneužitím počítáme pokusy zhruba po dobu jednoho dne, a to pod nečitelným otiskem vaší e-mailové a IP adresy.\nVše ostatní zůstává, dokud to nesmažete nebo dokud nesmažete celý účet. Údaje, vína, akce a odpovědi zveřejněné jménem podniku zůstanou u podniku bez vazby na vás.",
        },
        rights: {
          heading: "Vaše práva",
          text: "V Profilu si můžete změnit jméno, exportovat své údaje a smazat účet. Smazat ho lze i na našem webu. Chcete-li opravit jiné údaje, omezit jejich zpracování nebo vznést námitku, napište nám. Stížnost můžete podat u dozorového úřadu, v Česku u Úřadu pro ochranu osobních údajů.",
        },
      },
    },
    contact: {
      title: "Kontakt",
      introduction:
        "Napište nám, pokud máte dotaz či žádost ohledně svých údajů nebo pokud nesouhlasíte s naším rozhodnutím. Jde-li o váš účet, pište z adresy, kterou se přihlašujete.",
      sections: {
        reservations: {
          heading: "Rezervace",
          text: "Zavolejte prosím přímo do podniku. Rezervace nepřijímáme.",
        },
        corrections: {
          heading: "Něco nesedí?",
          text: "Chybnou otevírací dobu nebo chybějící víno nahlaste v aplikaci přímo u podniku či vína. Dozví se o tom podnik i my.",
        },
        operators: {
          heading: "Pro podniky",
          text: "Pokud používáte systém na uchování vína, požádejte o zařazení v aplikaci v části Profil. Rozhodnutí vám pošleme e-mailem.",
        },
      },
    },
    licences: {
      title: "Licence",
      introduction: "Decivino staví na práci, kterou jiní otevřeně sdílejí.",
      sections: {
        places: {
          heading: "Názvy míst",
          text: "Hledání míst využívá data GeoNames pod licencí Creative Commons Uveďte původ 4.0 (CC BY 4.0) a polský Státní registr zeměpisných jmen (PRNG) ze sady polskie-miejscowosci od autora jjbartek (CC BY). Data jsme protřídili, znovu zaindexovali a doplnili o další místa.",
        },
        fonts: {
          heading: "Písma",
          text: "Fraunces © 2018 The Fraunces Project Authors. DM Sans © 2014 The DM Sans Project Authors. Obě písma používáme pod licencí SIL Open Font License 1.1.",
        },
        icons: {
          heading: "Ikony",
          text: "Aplikace používá ikony Material Design Icons od skupiny Pictogrammers pod licencí Apache License 2.0.",
        },
        software: {
          heading: "Software",
          text: "Decivino běží na otevřeném softwaru, mimo jiné na projektech React Native, Expo, React Native Paper a Hono, které mají licenci MIT.",
        },
      },
    },
  },
} as const;
