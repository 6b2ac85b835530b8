export const validation = {
  checkFields: "Zkontrolujte označená pole.",
  required: "Vyplňte toto pole.",
  invalid: "Zkontrolujte tuto hodnotu.",
  invalidEmail: "Zadejte e-mailovou adresu, např. jmeno@example.com.",
  invalidPhone: "Zkontrolujte číslo. U zahraničního uveďte i předvolbu.",
  starsRequired: "Vyberte 1 až 5 hvězdiček.",
  tooLong: "Použijte nejvýše {{maximum}} znaków.",
  tooSmall: "Zadejte alespoň {{minimum}}.",
  tooBig: "Zadejte nejvýše {{maximum}}.",
  reason: {
    invalid_characters: "Text obsahuje neviditelný znak, který nelze uložit. Napište ho znovu.",
    invalid_website: "Zadejte webovou adresu, např. example.com.",
    intervals_overlap: "Tento čas se překrývá s jinou otevírací dobou.",
    end_before_start: "Konec musí být později než začátek.",
    duplicate_pour: "Každá míra musí mít jiný objem.",
    date_out_of_range: "Zkontrolujte rok.",
  },
} as const;
