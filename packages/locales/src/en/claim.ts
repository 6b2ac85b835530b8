export const claim = {
  contact: {
    name: "Venue name",
    address: "Address",
    addressHint: "Street, number and town",
    phone: "Phone (optional)",
    phoneHint: "Guests call it to reserve a table.",
    website: "Website (optional)",
  },
  location: {
    title: "Position on the map",
    search: "Find the town or district",
    changePlace: "Choose another town",
    sheetTitle: "Where is the venue?",
    notFound: "Place not found. Try the nearest town.",
    searchHint: "Start with the town, then mark the entrance.",
    map: "Map for placing the pin",
    pin: "Venue entrance",
    placePin: "Tap the map at the entrance",
    usePosition: "I’m at the venue now",
    positionUnavailable: "Your position isn’t available. Enter the coordinates instead.",
    coordinates: "Coordinates or map link",
    coordinatesHint: "Paste them from Google Maps, Apple Maps or Mapy.com.",
    checkPin: "Check the pin on a map",
    linkPosition: "Position in the link: {{coordinates}}",
  },
  form: {
    newVenueIntro:
      "Decivino lists venues that keep open bottles fresh with a professional preservation system. We check each request and answer by e-mail.",
    existingVenueIntro:
      "Once we’ve checked that you run this venue, you can edit its wines, hours and events. We answer by e-mail.",
    verification: "Verification",
    message: "Equipment and your role",
    messageHint:
      "Which preservation system do you use, and how can we reach you? Guests don’t see this.",
    submit: "Send request",
    sent: "Request sent. We’ll answer by e-mail.",
  },
  status: {
    pending: "In review",
    approved: "Approved",
    rejected: "Not approved",
  },
  sentOn: "Sent on {{date}}",
  pendingHint: "We’ll e-mail you as soon as we’ve decided.",
  reason: "Reason: {{reason}}",
  resubmit: "Edit and send again",
  accessRemoved: "You no longer have access to this venue.",
  openConsole: "Open the Operator Console",
  empty: "No requests yet",
  emptyHint:
    "If your venue is already in Decivino, open it and choose “I run this venue”. Otherwise, add it here.",
  similar: {
    title: "Is this your venue?",
    hint: "It’s already listed nearby. Choose it to take it over, with its ratings.",
    none: "No, mine is a different venue",
  },
  withdrawal: {
    action: "Withdraw",
    title: "Withdraw this request?",
    message: "Your request for {{name}} is deleted, with what you entered.",
    done: "Request withdrawn.",
  },
} as const;
