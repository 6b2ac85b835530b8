export const validation = {
  checkFields: "Check the marked fields.",
  required: "Fill in this field.",
  invalid: "Check this value.",
  invalidEmail: "Enter an e-mail address, like name@example.com.",
  invalidPhone: "Check the number. Add the country code if it's from another country.",
  starsRequired: "Choose 1 to 5 stars.",
  tooLong: "Use at most {{maximum}} characters.",
  tooSmall: "Enter {{minimum}} or more.",
  tooBig: "Enter {{maximum}} or less.",
  reason: {
    invalid_characters:
      "The text contains an invisible character that can't be saved. Type it again.",
    invalid_website: "Enter a web address, like example.com.",
    intervals_overlap: "These hours overlap with other opening hours.",
    end_before_start: "The end must be after the start.",
    duplicate_pour: "Each pour needs a different volume.",
    date_out_of_range: "Check the year.",
  },
} as const;
