export const pages = {
  slogan: "Good wine by the glass",
  homeLink: "Go to the home page",
  serverError: "Something went wrong on our side. Reload the page in a moment.",
  app: {
    open: "Open in the app",
    rate: "Rate it in the app",
    requirement: "You need Decivino installed on this phone.",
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
    prices: "By the glass",
    venue: "Where it is poured",
  },
  event: {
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
