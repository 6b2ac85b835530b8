/** @jsxImportSource hono/jsx */
import { PALETTE } from "@decivino/common";
import type { JSX } from "hono/jsx/jsx-runtime";

/** Also served as an image. In a page, the stylesheet overrides the `color` attribute. */
export function Logo(): JSX.Element {
  return (
    <svg
      xmlns="http://www.w3.org/2000/svg"
      class="logo"
      viewBox="0 0 96 96"
      color={PALETTE.light.primary}
      aria-hidden="true"
    >
      <path
        d="M48 66C38 56 24 46 24 31a24 24 0 0 1 48 0c0 15-14 25-24 35ZM48 66v22M33 88.5h30"
        fill="none"
        stroke="currentColor"
        stroke-width="4.5"
        stroke-linecap="round"
        stroke-linejoin="round"
      />
      <path d="M30.5 31h35c0 10.5-9 18-17.5 26-8.5-8-17.5-15.5-17.5-26Z" fill="currentColor" />
    </svg>
  );
}
