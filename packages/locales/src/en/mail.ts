export const mail = {
  footer: "Decivino – good wine by the glass. Questions? Write to {{contactEmail}}",
  signIn: {
    subject: "{{code}} is your Decivino code",
    heading: "Your verification code",
    instruction:
      "Enter this code in Decivino to confirm your e-mail address. It works once and expires in {{minutes}} minutes.",
    warning:
      "Don’t share the code with anyone. If you didn’t ask for it, you can ignore this e-mail.",
  },
  claimApproved: {
    subject: "You now manage {{venueName}} on Decivino",
    heading: "Your request is approved",
    decision: "We’ve checked your request, and you can now manage this venue.",
    action: "Open the console in your browser",
    nextStep:
      "In the app, open Profile and then Operator Console to add opening hours, wines and events.",
  },
  claimRejected: {
    subject: "Your request for {{venueName}} on Decivino",
    heading: "We couldn’t approve your request",
    decision: "We’ve checked your request to manage this venue and couldn’t approve it.",
    nextStep: "If anything changes, you’re welcome to edit the request and send it again.",
  },
  reason: "Reason: {{reason}}",
  invitation: {
    subject: "You’re invited to manage {{venueName}} on Decivino",
    branchesSubject: "You’re invited to manage {{venueName}} and other venues on Decivino",
    heading: "You’re invited",
    introduction:
      "Decivino is a free guide to venues that serve preserved wine by the glass. You’re invited to manage:",
    role: {
      owner: "As an owner, you can edit wines, hours and events, and invite your staff.",
      staff: "As a member of staff, you can edit wines, hours and events.",
    },
    pin: "After accepting, mark the entrance on the map. Guests can’t find a venue until you do.",
    instruction: "To accept, sign in as {{email}}, in your browser or in the Decivino app.",
    action: "Open the invitation",
    expiry:
      "The invitation lasts {{days}} days. If you didn’t expect it, you can ignore this e-mail; no account is created until you sign in.",
  },
  venueHidden: {
    subject: "{{venueName}} is hidden on Decivino",
    heading: "An administrator has hidden your venue",
    explanation:
      "Guests can’t see it now. Its wines, hours and ratings are kept. If you think we got it wrong, write to us.",
  },
  venueRestored: {
    subject: "{{venueName}} is listed on Decivino again",
    heading: "An administrator has restored your venue",
    explanation: "Guests can see it again, with its wines, hours and ratings.",
  },
  removedByAdmin: {
    subject: "Your access to {{venueName}} on Decivino has ended",
    heading: "An administrator has removed your access",
    explanation:
      "You can no longer manage this venue. Your account stays. If you think we got it wrong, write to us.",
  },
  removedByOwner: {
    subject: "Your access to {{venueName}} on Decivino has ended",
    heading: "An owner has removed you from the team",
    explanation:
      "You can no longer manage this venue. Your account stays, and an owner can invite you again.",
  },
  operatorDigest: {
    subject: "New feedback from your guests on Decivino",
    heading: "News from your guests",
    feedback: "New ratings: {{itemCount}}",
    reports: "New guest reports: {{itemCount}}",
    wines: "The wine list has gone 30 days unconfirmed. Check and confirm it.",
  },
  confirmationReminder: {
    subject: "Is your wine list on Decivino still current?",
    heading: "Is your wine list still current?",
  },
  adminDigest: {
    subject: "Waiting for a decision on Decivino: {{itemCount}}",
    heading: "Waiting for your decision",
    claims: "Claims: {{itemCount}}",
    reports: "Reports: {{itemCount}}",
    action: "Open the Admin Queue",
  },
  unsubscribe: {
    action: "Stop these e-mails",
    title: "Stop these e-mails?",
    done: "These e-mails are off",
    operatorDigest: "We won’t e-mail you about new ratings, guest reports or an unconfirmed list.",
    adminDigest: "We won’t e-mail you about waiting claims and reports.",
    reversal: "You can turn them back on in your notification settings.",
  },
} as const;
