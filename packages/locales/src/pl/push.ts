export const push = {
  published: "Nowe wydarzenie: {{title}}",
  rescheduled: "Zmiana terminu: {{title}}",
  cancelled: "Odwołano: {{title}}",
} as const;
