export const onboarding = {
  confirmAge: "I am 18 or older",
  location: {
    title: "Find a good glass nearby",
    message:
      "With your location, Decivino shows the closest venues first. Without it, just search for a place.",
    privacy: "Used only while the app is open, and never stored on our servers.",
    continue: "Continue",
  },
} as const;
