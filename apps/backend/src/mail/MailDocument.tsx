/** @jsxImportSource hono/jsx */
import { PALETTE } from "@decivino/common";
import type { Language } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";

/** With `url`, the block's text is a link. */
export type MailBlock = { kind: keyof typeof BLOCK_STYLES; text: string; url?: string };

export type MailDocumentProps = {
  language: Language;
  subject: string;
  heading: string;
  blocks: MailBlock[];
  footer: string;
};

// Mail clients ignore style sheets and web fonts, so styles are inline and the layout is a table.
const colors = PALETTE.light;
const SANS_SERIF = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const SERIF = "Georgia, 'Times New Roman', serif";

const BLOCK_STYLES = {
  paragraph: `margin: 16px 0 0; font: 16px/24px ${SANS_SERIF}; color: ${colors.onSurface}`,
  note: `margin: 16px 0 0; font: 14px/20px ${SANS_SERIF}; color: ${colors.onSurfaceVariant}`,
  title: `margin: 20px 0 0; font: 700 18px/24px ${SERIF}; color: ${colors.onSurface}`,
  caption: `margin: 0; font: 14px/20px ${SANS_SERIF}; color: ${colors.onSurfaceVariant}`,
  item: `margin: 8px 0 0; font: 16px/24px ${SANS_SERIF}; color: ${colors.onSurface}`,
  button: `margin: 20px 0 0; text-align: center; font: 700 16px/24px ${SANS_SERIF}`,
  code: `margin: 20px 0 0; padding: 16px 0; border-radius: 12px; text-align: center; font: 700 32px/40px ${SANS_SERIF}; letter-spacing: 6px; background: ${colors.primaryContainer}; color: ${colors.onPrimaryContainer}`,
  quote: `margin: 16px 0 0; padding: 12px 16px; border-radius: 12px; white-space: pre-line; font: 16px/24px ${SANS_SERIF}; background: ${colors.surfaceVariant}; color: ${colors.onSurface}`,
};

const STYLES = {
  body: `margin: 0; padding: 24px 16px; background: ${colors.background}`,
  table: "width: 100%; max-width: 480px; margin: 0 auto; border-spacing: 0; word-break: break-word",
  brand: `padding: 0 24px 16px; font: 700 24px/32px ${SERIF}; color: ${colors.primary}`,
  card: `padding: 24px; border: 1px solid ${colors.outlineVariant}; border-radius: 16px; background: ${colors.surface}`,
  heading: `margin: 0; font: 700 22px/28px ${SERIF}; color: ${colors.onSurface}`,
  link: `color: ${colors.primary}`,
  button: `display: block; padding: 12px 24px; border-radius: 24px; text-decoration: none; background: ${colors.primary}; color: ${colors.surface}`,
  footer: `padding: 16px 24px 0; font: 13px/20px ${SANS_SERIF}; color: ${colors.onSurfaceVariant}`,
};

export function MailDocument({
  language,
  subject,
  heading,
  blocks,
  footer,
}: MailDocumentProps): JSX.Element {
  return (
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{subject}</title>
      </head>
      <body style={STYLES.body}>
        <table role="presentation" style={STYLES.table}>
          <tr>
            <td style={STYLES.brand}>Decivino</td>
          </tr>
          <tr>
            <td style={STYLES.card}>
              <h1 style={STYLES.heading}>{heading}</h1>
              {blocks.map(({ kind, text, url }) => (
                <p style={BLOCK_STYLES[kind]}>
                  {url === undefined ? (
                    text
                  ) : (
                    <a href={url} style={kind === "button" ? STYLES.button : STYLES.link}>
                      {text}
                    </a>
                  )}
                </p>
              ))}
            </td>
          </tr>
          <tr>
            <td style={STYLES.footer}>{footer}</td>
          </tr>
        </table>
      </body>
    </html>
  );
}
