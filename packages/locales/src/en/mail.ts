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
    decision: "We’ve checked your request, and you can now manage {{venueName}}.",
    nextStep:
      "In the app, open Profile and then Operator Console to add opening hours, wines and events.",
  },
  claimRejected: {
    subject: "Your request for {{venueName}} on Decivino",
    heading: "We couldn’t approve your request",
    decision:
      "We’ve checked your request to manage {{venueName}} and couldn’t approve it, for this reason:",
    nextStep: "If anything changes, you’re welcome to send a new request from the app.",
  },
} as const;
