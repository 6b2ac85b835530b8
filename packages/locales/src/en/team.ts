export const team = {
  title: "Team",
  summary: "Who can manage this venue",
  introduction: "Owners invite and remove people. Staff can do everything else.",
  noOwner: "This venue has no owner. An administrator can invite one.",
  invitations: "Invitations",
  role: {
    owner: "Owner",
    staff: "Staff",
  },
  ownRole: "{{roleName}} (you)",
  roleHint: {
    owner: "An owner edits the venue’s wines, hours and events, and invites its staff.",
    staff: "Staff edit the venue’s wines, hours and events, but can’t invite or remove anyone.",
  },
  invite: {
    action: {
      owner: "Invite an owner",
      staff: "Invite staff",
    },
    submit: "Send invitation",
    done: "{{email}} is invited.",
  },
  invitation: {
    validUntil: "Valid until {{date}}",
    expired: "Expired on {{date}}",
    resend: "Send again",
    revoke: "Revoke invitation",
    revoked: "Invitation revoked.",
  },
  received: {
    tag: {
      owner: "Invited as an owner",
      staff: "Invited as staff",
    },
    accept: "Accept",
    decline: "Decline",
    declineTitle: "Decline this invitation?",
    declineMessage: "To manage {{name}} later, you’ll need a new invitation.",
    declined: "Invitation declined.",
    empty: "No open invitations",
    emptyHint:
      "You’re signed in as {{email}}. If you expected one, sign in with the invited address, or ask for it to be sent again.",
  },
  removal: {
    action: "Remove from the team",
    hint: "{{email}} loses access and gets the reason by e-mail. Wines and events stay.",
    done: "Removed from the team.",
  },
  leave: {
    action: "Leave this team",
    title: "Leave this team?",
    message: "You won’t be able to manage this venue unless you’re invited again.",
    lastOwnerMessage:
      "You’re the only owner. The venue stays as it is, but only an administrator can then invite anyone to it.",
    confirm: "Leave",
    done: "You’ve left the team.",
  },
  counts: {
    guestReportCount: "Open guest reports",
    adminQueueCount: "Waiting for a decision",
    pendingClaimCount: "Awaiting our answer",
  },
  mail: {
    title: "E-mails",
    operatorDigest: {
      title: "News about your venues",
      description: "New ratings, guest reports and an unconfirmed wine list. At most one a day.",
    },
    adminDigest: {
      title: "Waiting claims and reports",
      description: "One summary within the hour.",
    },
  },
} as const;
