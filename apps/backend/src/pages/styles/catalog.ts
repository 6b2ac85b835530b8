import { PALETTE } from "@decivino/common";
import { css } from "./css";

// Illustrations keep their colours in both colour schemes, as photos do.
export const CATALOG_STYLES = css`
  .cover {
    width: 100%;
    margin-bottom: 0.5rem;
    border-radius: 1rem;
  }
  img.cover {
    aspect-ratio: 16 / 9;
    background: var(--surfaceVariant);
    object-fit: cover;
  }
  .illustration {
    display: flex;
    justify-content: center;
    gap: 0.75em;
    padding-top: 1.75em;
    overflow: hidden;
    border-bottom: 1.25em solid ${PALETTE.light.onSurface};
    background: ${PALETTE.light.primary};
    color: ${PALETTE.light.background};
    font-size: min(4vw, 1.5rem);
  }
  .arch,
  .illustration::before,
  .illustration::after {
    display: grid;
    flex: none;
    place-items: end center;
    width: 6.5em;
    height: 8em;
    border-radius: 3.25em 3.25em 0 0;
    background: ${PALETTE.light.onPrimaryContainer};
  }
  .illustration::before,
  .illustration::after {
    content: "";
    opacity: 0.45;
  }
  .glass {
    flex: none;
    width: 1.5rem;
    color: var(--onSurfaceVariant);
    stroke-width: 1.2;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .arch .glass {
    width: 4.5em;
    margin-bottom: -0.3em;
    color: inherit;
    stroke-width: 0.6;
  }
  .date-badge {
    display: grid;
    flex: none;
    justify-items: center;
    width: 4.5em;
    padding: 0.6em 0;
    border-radius: 1em;
    background: var(--primaryContainer);
    color: var(--onPrimaryContainer);
    font: 700 0.6875rem/1.2 var(--sans);
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
  .date-badge b {
    font: 600 2em/1.1 var(--serif);
    letter-spacing: 0;
  }
  .arch .date-badge {
    background: none;
    color: inherit;
    font-size: 1em;
    padding-bottom: 1em;
  }
  .arch .date-badge b {
    font-size: 3.25em;
    white-space: nowrap;
  }
  .rating {
    color: var(--onSurfaceVariant);
    white-space: nowrap;
  }
  .rating b {
    color: var(--onSurface);
  }
  .rating b::before {
    content: "";
    display: inline-block;
    width: 0.85em;
    height: 0.85em;
    margin: 0 0.25em -0.08em 0;
    background: var(--star);
    clip-path: polygon(
      50% 0,
      65% 32%,
      100% 37%,
      74% 61%,
      81% 96%,
      50% 79%,
      19% 96%,
      26% 61%,
      0 37%,
      35% 32%
    );
  }
  .rows {
    list-style: none;
  }
  .rows li + li {
    border-top: var(--hairline);
  }
  .row {
    display: flex;
    align-items: start;
    gap: 0.875rem;
    padding: 0.875rem 0;
  }
  .row:hover h3,
  .venue-link h3 {
    color: var(--primary);
  }
  .row-text {
    flex: 1;
  }
  .row-text p {
    margin: 0.125rem 0;
  }
  .row .rating {
    margin-left: 0.125rem;
  }
  .venue-link h3 {
    font-size: 1.375rem;
  }
  .vintage {
    color: var(--onSurfaceVariant);
    font: 0.875em var(--sans);
  }
  .pours {
    display: grid;
    grid-template-columns: auto minmax(3.5em, auto);
    align-items: baseline;
    column-gap: 0.5rem;
    font-size: 0.9375rem;
    text-align: right;
    white-space: nowrap;
  }
  .pours dt {
    color: var(--onSurfaceVariant);
    font-size: 0.85em;
  }
  .pours dd {
    font-weight: 700;
  }
  .facts div {
    display: flex;
    align-items: baseline;
    gap: 0.5rem;
    line-height: 2;
  }
  .facts dt {
    display: flex;
    flex: 1 0 auto;
    align-items: baseline;
    gap: 0.5rem;
  }
  .facts dt::after {
    content: "";
    flex: 1;
    border-bottom: 1px dotted var(--outline);
  }
  .facts dd {
    text-align: right;
    white-space: pre-line;
  }
  .facts .link {
    line-height: 1.25;
  }
  .facts [aria-current] {
    font-weight: 700;
  }
  .menu-section {
    display: block;
    scroll-margin-top: 1rem;
  }
  .menu-section h2 {
    display: flex;
    align-items: center;
    gap: 0.5rem;
    padding-bottom: 0.5rem;
    border-bottom: 1.5px solid;
    color: var(--primary);
  }
`;
