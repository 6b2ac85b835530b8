import { css } from "./css";

export const DIRECTORY_STYLES = css`
  .search {
    grid-template-columns: 1fr auto;
    gap: 0.5rem;
  }
  .search .field {
    display: contents;
  }
  .search label {
    grid-column: 1 / -1;
  }
  .search .button {
    border-radius: 1.6rem;
  }
  .tiles {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr));
    gap: 0.5rem;
    margin: 0.25rem 0;
    list-style: none;
  }
  .tiles.wide {
    grid-template-columns: repeat(auto-fill, minmax(16rem, 1fr));
  }
  .tiles a {
    display: block;
    height: 100%;
    padding: 0.75rem 1rem;
    border: var(--hairline);
    border-radius: 1rem;
    background: var(--surface);
  }
  .tiles a:hover {
    border-color: var(--primary);
  }
  .tiles b {
    display: block;
    color: var(--primary);
    font: 600 1.125rem/1.3 var(--serif);
  }
  .thumbnail {
    display: grid;
    flex: none;
    place-items: center;
    width: 4.75rem;
    height: 4.75rem;
    border-radius: 0.75rem;
    background: var(--primaryContainer);
    font-size: 1.75rem;
    object-fit: cover;
  }
`;
