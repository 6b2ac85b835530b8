import { operatorEvents } from "./operator-events";
import { operatorFeedback } from "./operator-feedback";
import { operatorWines } from "./operator-wines";

export const operator = {
  ...operatorEvents,
  ...operatorFeedback,
  ...operatorWines,
  venues: "Your venues",
  description: "Description (optional)",
  status: {
    approved: "Visible to guests",
    pending: "Awaiting approval",
    hidden: "Hidden from guests",
    awaitingPin: "Waiting for the pin",
  },
  statusHint: {
    pending:
      "Guests will see the venue once it’s approved. You can prepare the wine list and hours now.",
    hidden:
      "An administrator has hidden this venue. Its wines, hours and ratings are kept. You’ll find our contact details in Profile.",
  },
  checklist: {
    title: "Complete your listing",
    progress: "{{completeCount}} of {{totalCount}} done",
    wines: "Add your wines by the glass",
    hours: "Add opening hours",
    photo: "Add a photo",
    phone: "Add a phone for reservations",
    description: "Describe the venue",
  },
  confirmation: {
    reminder:
      "Your wine list hasn’t been confirmed in the last 30 days, and guests can see that. Is it still current?",
    confirmList: "Yes, it’s current",
    confirm: "Confirm",
    done: "Wine list confirmed.",
  },
  links: {
    title: "For your guests",
    menu: {
      title: "By-the-glass menu",
      description: "A live page to link to or print",
      share: "Share the menu",
    },
    tableCard: {
      title: "Table card",
      description: "A printable QR code that opens your menu",
      share: "Share the table card",
    },
    listing: "See what guests see",
  },
  profile: {
    title: "Profile and photo",
    summary: "Name, address, contact, description",
    about: "About the venue",
    descriptionHint: "What do you pour, and what is the place like?",
  },
  photo: {
    add: "Choose a photo",
    replace: "Change photo",
    hint: "A landscape photo works best. It’s published as soon as you choose it.",
    saved: "Photo published.",
    savedUnlisted: "Photo saved. Guests will see it once the venue is listed.",
    deletion: {
      action: "Delete photo",
      title: "Delete this photo?",
      message: "Guests will see an illustration instead.",
    },
  },
  hours: {
    title: "Opening hours",
    hint: "Choose a day to set its hours or copy them to others.",
    notSet: "Not set",
    isOpen: "Open on this day",
    opens: "Opens",
    closes: "Closes",
    overnight: "Closes the next day.",
    allDay: "Open for 24 hours.",
    overlap: "Overlaps {{day}} {{opens}}–{{closes}}.",
    add: "Add more hours",
    remove: "Remove {{opens}}–{{closes}}",
    copyTo: "Copy to other days",
    everyDay: "Every day",
    apply: "Apply",
  },
  closures: {
    title: "Closures",
    hint: "Holidays, private parties and other days when you won’t open.",
    startDate: "First day",
    endDate: "Last day",
    add: "Add a closure",
    remove: "Remove closure {{number}}",
  },
  position: {
    action: "Place the pin",
    reminder: "We know only this venue’s town. Guests can’t find it until its entrance is marked.",
    introduction: "Mark the entrance at {{address}}. Guests navigate to this point.",
  },
  audience: {
    title: "Your followers",
    favouriteCount: "Saved as a favourite",
    subscriberCount: "Subscribed to events",
    allNotified: "People who will be notified: {{notifiedCount}}",
    someNotified:
      "People who will be notified: {{notifiedCount}} of {{subscriberCount}}. The others have notifications off.",
  },
} as const;
