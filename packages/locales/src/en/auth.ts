export const auth = {
  dialogLabel: "Sign-in",
  email: {
    title: "Sign in to Decivino",
    message:
      "We’ll e-mail you a six-digit code. No password needed. If you’re new, this creates your account.",
    expiredTitle: "Sign in again",
    expiredMessage: "You’ve been signed out. Sign in to carry on where you left off.",
    label: "E-mail",
    submit: "Send code",
    consent:
      "By continuing you accept the terms of use and confirm that you’ve read the privacy policy.",
  },
  code: {
    title: "Check your e-mail",
    message: "We sent a code to {{email}}. It’s valid for 10 minutes.",
    label: "Six-digit code",
    incomplete: "Enter all six digits.",
    resend: "Send a new code",
    resendIn: "Send a new code in {{seconds}} s",
    resent: "A new code is on its way. Check your spam folder too.",
  },
  name: {
    title: "What should we call you?",
    message: "Other people see this name beside your ratings, never your e-mail address.",
    submit: "Continue",
  },
} as const;
