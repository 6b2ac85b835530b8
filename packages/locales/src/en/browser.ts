export const browser = {
  menu: "Menu",
  overview: "Overview",
  linkCopied: "Link copied.",
  copyFailed: "Your browser didn’t allow copying.",
  signIn: {
    headline: "Your wine list, always current",
    message:
      "Change a price, take a bottle off the list or announce a tasting. Guests see it at once.",
    remember: "Stay signed in on this device",
  },
  embed: {
    title: "On your website",
    description: "Paste this code into your site once. The menu there then follows your list.",
    copy: "Copy embed code",
    copied: "Embed code copied.",
  },
  fileDrop: {
    title: "Drop the file to import its wines",
    message: "You’ll review them before anything is saved.",
    unreadable: "That couldn’t be read. Drop one file, not a folder.",
  },
  wines: {
    wine: "Wine",
    style: "Style",
    isActive: "On the list",
    price: "Price of {{name}}, {{volume}}",
    conflict: "Someone has just changed this price. Enter saves yours, and Escape shows theirs.",
    select: "Select {{name}}",
    selectAll: "Select all shown wines",
    selectedCount: "Selected: {{wineCount}}",
    activate: "Put on the list",
    deactivate: "Take off the list",
    clearSelection: "Clear selection",
    hint: "Type over a price to change it. To import a menu, drop its file here.",
  },
} as const;
