html,
body,
#root {
  height: 100%;
}

body {
  --hairline: 1px solid var(--outlineVariant);
  overflow: hidden;
  background: var(--background);
  color: var(--onSurface);
  font:
    15px/20px DMSans_400Regular,
    sans-serif;
  accent-color: var(--primary);
  scrollbar-color: var(--outline) transparent;
}

#root {
  display: flex;
}

* {
  box-sizing: border-box;
  scrollbar-width: thin;
}

/* Inside the element, because cards and rows clip their overflow. Text fields draw their own. */
:focus-visible:not(input, textarea) {
  outline: 2px solid var(--onSurface);
  outline-offset: -2px;
}

[tabindex="-1"]:focus-visible:not(input, textarea) {
  outline: none;
}

/* Grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

.truncated {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

small {
  color: var(--onSurfaceVariant);
  font-size: 13px;
}
