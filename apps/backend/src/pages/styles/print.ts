import { css } from "./css";

/** The table card, and the A4 layout of the card and the menu. */
export const PRINT_STYLES = css`
  .table-card {
    display: grid;
    align-content: space-between;
    gap: 1rem;
    max-width: 23rem;
    margin: auto;
    padding: 2.25rem 1.5rem 1.5rem;
    border: var(--hairline);
    border-radius: 1rem;
    background: var(--surface);
  }
  .table-card h2 {
    font-size: 2rem;
    line-height: 1.1;
    text-wrap: balance;
  }
  .table-card .compact {
    font-size: 1.125rem;
  }
  .table-card small {
    font-size: 0.75rem;
    line-height: 1.3;
    text-wrap: balance;
  }
  .qr-code svg {
    display: block;
    width: 56mm;
    border: 1px solid var(--primary);
    border-radius: 1rem;
  }
  @media screen {
    .table-card + .table-card {
      display: none;
    }
  }
  @page {
    size: A4;
    margin: 14mm;
  }
  @media print {
    html {
      background: none;
      font-size: 10pt;
    }
    body,
    main {
      display: block;
      max-width: none;
      min-height: 0;
      padding: 0;
    }
    .screen-only,
    .site-footer nav,
    .row .rating,
    main:has(.card-sheet) + footer {
      display: none;
    }
    .site-footer {
      padding: 6mm 0 0;
      border: none;
      text-align: center;
      break-before: avoid;
    }
    .menu-section {
      margin-top: 7mm;
    }
    .menu-section h2 {
      margin-bottom: 1mm;
      padding-bottom: 1mm;
      border-bottom-width: 0.75pt;
      break-after: avoid;
    }
    .menu-note {
      margin: 6mm 0 -5mm;
      text-align: center;
      break-before: avoid;
    }
    .menu-section .glass {
      width: 1.25rem;
    }
    .menu-section .rows {
      columns: 2;
      column-gap: 10mm;
    }
    .rows li + li {
      border: none;
    }
    .row {
      padding: 1.5mm 0;
      border-bottom: var(--hairline);
      break-inside: avoid;
    }
    .row-text p {
      margin: 0;
      line-height: 1.3;
    }
    .pours {
      line-height: 1.35;
    }
    .card-sheet {
      display: grid;
      grid-template: 133mm 133mm / 1fr 1fr;
      border: 1px dashed var(--outline);
      border-width: 1px 0 0 1px;
    }
    .table-card {
      gap: 1mm;
      max-width: none;
      margin: 0;
      padding: 11mm 7mm 7mm;
      border: 1px dashed var(--outline);
      border-width: 0 1px 1px 0;
      border-radius: 0;
    }
  }
`;
