export const legal = {
  writeToUs: "Write to us",
  addressUnavailable: "The address didn’t load. Tap to try again.",
  documents: {
    "responsible-drinking": {
      title: "Responsible drinking",
      introduction:
        "A glass lets you taste a good wine without finishing a bottle. Alcohol is never free of risk, and the less you drink, the lower the risk.",
      sections: {
        abstinence: {
          heading: "When not to drink",
          text: "Don’t drink if you are under 18, pregnant or breastfeeding, about to drive or cycle, or taking medicine that doesn’t mix with alcohol.",
        },
        moderation: {
          heading: "At the table",
          text: "Decide on your limit beforehand. Choose the smaller pour, eat something, drink water between glasses and plan how you will get home.",
        },
        support: {
          heading: "If you are worried",
          text: "If your drinking, or someone else’s, worries you, talk to a doctor or an addiction service. If someone can’t be woken or has trouble breathing, call 112 at once.",
        },
      },
    },
    terms: {
      title: "Terms of use",
      introduction:
        "Decivino is a free guide to venues that serve preserved wine by the glass. It sells no wine and takes no bookings or payments.",
      sections: {
        account: {
          heading: "Who can use it",
          text: "You must be at least 18. Browsing needs no account. To save, subscribe or rate, sign in with an e-mail address of your own and keep your codes to yourself. You can delete your account at any time.",
        },
        listings: {
          heading: "Wines, prices and hours",
          text: "Venues and our administrators enter this information, and it can be out of date. What the venue tells you on the spot applies.",
        },
        ratings: {
          heading: "Your ratings",
          text: "Rate only what you have tried yourself. Don’t post advertising, abuse, anything unlawful or other people’s personal details. Your words remain yours, and you let us show them in Decivino until you delete them.\nWe confirm each author’s e-mail address, but we don’t verify visits.",
        },
        operators: {
          heading: "If you run a venue",
          text: "Claim only a venue that you are entitled to represent and that uses a wine preservation system. You are responsible for keeping the listing accurate, for the rights to its photo and for following local rules on promoting alcohol. You can reply to ratings, but you can’t remove them or rate your own venue.",
        },
        moderation: {
          heading: "Moderation",
          text: "We have zero tolerance for objectionable content and abusive users: we remove such content and suspend its author.\nAny member can report a rating or a reply, and block an author. Our administrators can hide a rating or a venue, remove a reply and suspend an account from posting if it breaks these terms. If you think we got it wrong, write to us.",
        },
        availability: {
          heading: "Availability and changes",
          text: "Decivino may change or be unavailable at times. The current terms are always shown here, and they don’t limit your statutory rights as a consumer.",
        },
      },
    },
    privacy: {
      title: "Privacy policy",
      introduction:
        "Decivino keeps only what it needs to work. It has no advertising or analytics, and its web pages set no cookies.",
      sections: {
        account: {
          heading: "What we store",
          text: "To provide your account, we store your e-mail address, display name, language and notification settings, when each sign-in began and was last used, and what you add: favourites, subscriptions, ratings, reports, blocked authors, venue requests and the venues you run, with your role in each.",
        },
        visibility: {
          heading: "Who sees it",
          text: "Your ratings, with their notes, dates and your display name, are public. Your e-mail address is seen only by the team of a venue that you belong to or are invited to, and by our administrators, in order to handle requests and moderate. A venue sees how many members keep it as a favourite or subscribe to it, but not who.",
        },
        location: {
          heading: "Your location",
          text: "If you allow it, the app reads your location only while you use it. A search sends us your search text and a position rounded to about 100 metres, and we neither store nor log them. You can search by town instead.",
        },
        device: {
          heading: "On your phone",
          text: "The app keeps your sign-in, settings, recent searches, the rounded centre of the last search, which events you added to your calendar, any unfinished wine import, and offline copies of venues, wines, events, ratings, favourites and subscriptions. Signing out removes your account’s lists and the import.\nThe app adds to your calendar without reading its events, and opens only the photos and files that you pick.",
        },
        browser: {
          heading: "In your browser",
          text: "In a browser, the console keeps your session, your language and the venue you last opened in that browser’s storage. The session is erased when you close the console’s last tab, unless you choose to stay signed in. An unfinished wine import is kept until you close its tab or sign out. The browser asks before it shares your position, which is used only to set a venue’s pin.\nThe public pages store nothing in your browser. Neither sets cookies or loads anything from another company, and the console sends no crash reports.",
        },
        invitations: {
          heading: "Invitations",
          text: "A venue’s owner, or our administrator working from our customer list, can invite your address to manage a venue. We keep the address with the venue and the role for at most 60 days. Declining the invitation or deleting your account removes it at once. A scrambled form of the address stays with the venue, so that importing our list again doesn’t invite you twice.",
        },
        mail: {
          heading: "E-mails",
          text: "If you run a venue or are an administrator, we e-mail you summaries and store when we sent the last one. You can turn them off in your notification settings or from any summary. We always tell you when your venue is hidden or your access ends. Our e-mails contain no tracking.",
        },
        providers: {
          heading: "Other services",
          text: "Maps come from Apple on iPhone and from Google on Android. They receive your IP address and the area you view, under their own privacy policies. Our e-mails pass through a mail server.\nIf you allow notifications, we store your phone’s notification token, and Apple or Google delivers them.\nIf the app fails, it may send Sentry the type of error, where in the code it happened, and the app and system versions. A report holds no e-mail address, location or anything you typed.",
        },
        retention: {
          heading: "How long we keep it",
          text: "A code lasts 10 minutes, and a sign-in ends after 90 days without use. To limit abuse, we count attempts for about a day under a scrambled form of your e-mail and IP address.\nEverything else stays until you delete it or your account. Venue details, wines, events and replies that you published for a venue stay with that venue, with no link to you.",
        },
        rights: {
          heading: "Your rights",
          text: "In Profile you can change your name, export your data and delete your account. You can also delete it on our website. To correct other data, restrict its use or object, write to us. You can complain to your country’s data protection authority.",
        },
      },
    },
    contact: {
      title: "Contact",
      introduction:
        "Write to us with a question, a request about your data or an appeal against a decision. If it concerns your account, write from the address you sign in with.",
      sections: {
        reservations: {
          heading: "Booking a table",
          text: "Please call the venue. We don’t take bookings.",
        },
        corrections: {
          heading: "Something out of date?",
          text: "Report wrong hours or a missing wine in the app, on that venue or wine. The report reaches both the venue and us.",
        },
        operators: {
          heading: "For venues",
          text: "If you use a wine preservation system, ask to be listed from Profile in the app. We’ll e-mail you our decision.",
        },
      },
    },
    licences: {
      title: "Licences",
      introduction: "Decivino is built on work that others have shared openly.",
      sections: {
        places: {
          heading: "Place names",
          text: "Place search uses data from GeoNames under the Creative Commons Attribution 4.0 licence (CC BY 4.0), and from Poland’s State Register of Geographical Names (PRNG), as compiled in polskie-miejscowosci by jjbartek (CC BY). We have filtered and reindexed the data and added places to it.",
        },
        fonts: {
          heading: "Typefaces",
          text: "Fraunces © 2018 The Fraunces Project Authors. DM Sans © 2014 The DM Sans Project Authors. Both are used under the SIL Open Font License 1.1.",
        },
        icons: {
          heading: "Icons",
          text: "The app uses Material Design Icons by Pictogrammers under the Apache License 2.0.",
        },
        software: {
          heading: "Software",
          text: "Decivino runs on open-source software, including React Native, Expo, React Native Paper and Hono, each under the MIT licence.",
        },
      },
    },
  },
} as const;
