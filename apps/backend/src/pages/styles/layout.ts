import { css } from "./css";

export const LAYOUT_STYLES = css`
  body {
    display: flex;
    flex-direction: column;
    max-width: 42rem;
    min-height: 100dvh;
    margin: auto;
    padding: 0 1rem;
  }
  main {
    display: grid;
    flex: 1;
    align-content: start;
    gap: 2.25rem;
    padding: 0.5rem 0 3rem;
  }
  main > header,
  form {
    display: grid;
    gap: 1rem;
  }
  section {
    display: grid;
    gap: 0.5rem;
  }
  hgroup {
    display: grid;
    gap: 0.375rem;
  }
  .centered {
    justify-items: center;
    text-align: center;
  }
  .inline-list {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0.25rem 1rem;
  }
  .section-heading {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 1rem;
  }
  .actions {
    display: flex;
    flex-wrap: wrap;
    gap: 0.5rem;
  }
  .actions > * {
    flex: 1 1 auto;
  }
  .card {
    gap: 0.75rem;
    padding: 1.25rem;
    border: var(--hairline);
    border-radius: 1rem;
    background: var(--surface);
  }
  .invitation {
    border-color: transparent;
    background: var(--primaryContainer);
    color: var(--onPrimaryContainer);
    text-align: center;
  }
  .invitation h2 {
    font-size: 1.1875rem;
    text-wrap: balance;
  }
  .invitation p {
    justify-content: center;
    color: inherit;
  }
  .message {
    padding: 12vh 0 2rem;
  }
  .message .logo {
    width: 5rem;
  }
  .site-header {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    padding: 0.5rem 0;
  }
  .brand {
    display: flex;
    align-items: center;
    margin-left: -0.4em;
    color: var(--primary);
    font: 600 1.375rem var(--serif);
  }
  .logo {
    width: 1.5em;
    color: var(--primary);
  }
  .languages {
    display: flex;
    margin-right: -0.75rem;
  }
  .languages a {
    width: 3rem;
    color: var(--onSurfaceVariant);
    font: 0.8125rem/3rem var(--sans);
    letter-spacing: 0.08em;
    text-align: center;
    text-transform: uppercase;
  }
  .languages [aria-current] {
    color: var(--primary);
    font-weight: 700;
    text-decoration: underline;
    text-underline-offset: 0.5em;
  }
  .site-footer {
    padding: 1.5rem 0;
    border-top: var(--hairline);
    color: var(--onSurfaceVariant);
    font-size: 0.875rem;
  }
  .site-footer nav {
    display: flex;
    flex-wrap: wrap;
    column-gap: 1.25rem;
    margin-top: 0.5rem;
  }
  .site-footer nav a {
    padding: 0.75rem 0;
    text-decoration: underline;
  }
  .embed main {
    gap: 1.5rem;
    padding: 1.5rem 0;
  }
  .embed h1 {
    font-size: 1.75rem;
  }
  .embed .brand {
    flex: none;
    min-height: 3rem;
  }
  @media (min-width: 50rem) and (pointer: fine) {
    .invitation .phone-only {
      display: none;
    }
  }
`;
