import { PALETTE } from "@decivino/common";
import { FONT_FACE_RULES } from "../fonts";
import { css } from "./css";

function createSchemeRule(selector: string, scheme: keyof typeof PALETTE): string {
  const properties = Object.entries(PALETTE[scheme]).map(([role, color]) => `--${role}: ${color};`);
  return `${selector} { color-scheme: ${scheme}; ${properties.join(" ")} }`;
}

export const BASE_STYLES = css`
  ${FONT_FACE_RULES}
  ${createSchemeRule(":root", "light")}
  ${createSchemeRule("[data-theme=dark]", "dark")}
  @media screen and (prefers-color-scheme: dark) {
    ${createSchemeRule(":root:not([data-theme])", "dark")}
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    --sans: "DM Sans", system-ui, sans-serif;
    --serif: Fraunces, Georgia, serif;
    --hairline: 1px solid var(--outlineVariant);
    background: var(--background);
    color: var(--onSurface);
    font: 100%/1.55 var(--sans);
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
  }
  h1,
  h2,
  h3 {
    font-family: var(--serif);
    font-weight: 600;
  }
  h1 {
    font-size: clamp(2rem, 9vw, 3rem);
    line-height: 1.1;
    letter-spacing: -0.015em;
    text-wrap: balance;
  }
  h2 {
    font-size: 1.375rem;
    line-height: 1.25;
  }
  h3 {
    font-size: 1.0625rem;
    line-height: 1.3;
  }
  p {
    text-wrap: pretty;
  }
  a {
    color: inherit;
    text-decoration: none;
    text-underline-offset: 0.2em;
  }
  a:active,
  button:active {
    opacity: 0.7;
  }
  :focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 2px;
  }
  .secondary,
  .lead,
  .caption {
    color: var(--onSurfaceVariant);
  }
  .lead {
    font-size: 1.125rem;
    line-height: 1.45;
  }
  .caption {
    font-size: 0.875rem;
    line-height: 1.45;
  }
  .overline {
    color: var(--primary);
    font: 700 0.75rem/1.4 var(--sans);
    letter-spacing: 0.14em;
    text-transform: uppercase;
  }
  .description {
    white-space: pre-line;
  }
  .bullets {
    padding-left: 1.25rem;
  }
`;
