export const pages = {
  slogan: "Good wine by the glass",
  homeLink: "Go to the home page",
  serverError: "Something went wrong on our side. Reload the page in a moment.",
  previousPage: "Previous page",
  nextPage: "Next page",
  search: {
    title: "Find a glass",
    label: "Town, district or venue",
    submit: "Search",
    notFound: "Place not found. Check the spelling, or try a larger town nearby.",
    matches: "Matching venues",
    nearest: "Venues nearby",
    noVenues: "No venue is listed near this place yet.",
    townLink: "{{town}}: venues and events",
    otherPlaces: "Other places",
  },
  towns: {
    title: "Towns with venues",
    showAll: "All towns",
    empty: "No venue is listed yet.",
    events: "Upcoming events",
    venueCount_one: "{{count}} venue",
    venueCount_other: "{{count}} venues",
  },
  operators: {
    title: "Do you pour from a preservation system?",
    text: "List your venue and import the menu you already have. Guests then see today’s wines in the app, on your own website and from a QR code on the table.",
  },
  app: {
    open: "Open in the app",
    rate: "Rate it in the app",
    requirement: "Decivino is an app for iPhone and Android.",
    download: "Don’t have the app yet?",
    invitation: {
      home: "See who is pouring what near you.",
      venue: "Save this venue, rate its wines and hear about its events.",
      wine: "Tasting it now? Note what you think.",
      event: "Subscribe to the venue to hear about changes and new events.",
    },
  },
  venue: {
    hours: "Opening hours",
    ratings: "Ratings",
    website: "Website",
    phone: "Phone",
  },
  wine: {
    withdrawn: {
      title: "This wine is off the list for now",
      message: "See what the venue is pouring today.",
    },
    prices: "By the glass",
    venue: "Where it is poured",
  },
  event: {
    withdrawn: {
      title: "This event has ended",
      message: "See what the venue is pouring and planning next.",
    },
    venue: "Where",
  },
  menu: {
    title: "Wines by the glass",
    hint: "Tap a wine to read about it and rate it.",
  },
  tableCard: {
    title: "Table card",
    printHint:
      "Print this page from your browser’s menu. One A4 sheet gives four cards; cut along the dashed lines.",
    instruction: "Scan for today’s wine list",
    qrCode: "QR code that opens the wine list",
  },
  deletion: {
    introduction:
      "You can delete your Decivino account here, without the app. We’ll e-mail you a code to confirm that the account is yours.",
    scope: "What is removed for good",
    invalidEmail: "Enter the whole e-mail address that you sign in with.",
    changeEmail: "Use another address",
    deleted: {
      title: "Your account has been deleted",
      message: "We have removed your data and signed you out on every phone.",
    },
    unknown: {
      title: "There is no account to delete",
      message: "No Decivino account uses {{email}}.",
    },
  },
} as const;
