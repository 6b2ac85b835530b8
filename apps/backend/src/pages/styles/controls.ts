import { css } from "./css";

export const CONTROL_STYLES = css`
  .button {
    display: grid;
    place-items: center;
    min-height: 3rem;
    padding: 0.5rem 1.25rem;
    border: 1px solid transparent;
    border-radius: 1.5rem;
    background: var(--primary);
    color: var(--onPrimary);
    font: 700 0.9375rem/1.3 var(--sans);
    text-align: center;
    cursor: pointer;
  }
  .button:hover {
    text-decoration: underline;
  }
  .tonal {
    background: var(--primaryContainer);
    color: var(--onPrimaryContainer);
  }
  .outlined {
    border-color: var(--outline);
    background: none;
    color: var(--primary);
  }
  .destructive {
    background: var(--error);
  }
  .link {
    display: inline-block;
    padding: 0.75rem 0;
    color: var(--primary);
    text-decoration: underline;
  }
  .chips {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    gap: 0.375rem;
  }
  .chips a {
    padding: 0.75rem;
    min-width: 4rem;
    border: var(--hairline);
    border-radius: 1.5rem;
    background: var(--surface);
    font-size: 0.875rem;
  }
  .tags {
    display: flex;
    flex-wrap: wrap;
    gap: 0.5rem;
  }
  .tag,
  .notice {
    background: var(--surfaceVariant);
  }
  .tag {
    display: inline-block;
    padding: 0.1875rem 0.625rem;
    border-radius: 0.5rem;
    font-size: 0.8125rem;
    font-weight: 700;
  }
  .notice {
    padding: 0.75rem 1rem;
    border-radius: 0.75rem;
  }
  .positive {
    background: var(--openContainer);
    color: var(--open);
  }
  .negative {
    background: var(--errorContainer);
    color: var(--error);
  }
  .field {
    display: grid;
    gap: 0.375rem;
  }
  .field label {
    font-weight: 700;
  }
  .field input {
    width: 100%;
    padding: 0.75rem 1rem;
    border: 1px solid var(--outline);
    border-radius: 0.75rem;
    background: var(--surface);
    color: inherit;
    font: inherit;
  }
  .field [aria-invalid] {
    border-color: var(--error);
  }
  .field p {
    color: var(--error);
  }
`;
