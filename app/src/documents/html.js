const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function sourceOf(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(sourceOf).join('');
  if (value == null || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * The template tag for all HTML. Whatever is put in stays text, unless it came from this tag too.
 * Arrays are joined, and null, undefined and false give nothing.
 */
export const html = (parts, ...values) =>
  new Markup(parts.reduce((source, part, index) => source + sourceOf(values[index - 1]) + part));

export const PAGE_MARGIN_POINTS = 36;
export const PAGE_RULE = `@page { size: A4; margin: ${PAGE_MARGIN_POINTS}pt }`;

/** A whole A4 document as a string. `style` is our own CSS, and never holds anyone's text. */
export const page = ({ language, title, style, body }) =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${new Markup(`<style>
          ${PAGE_RULE}
          * { box-sizing: border-box; margin: 0; print-color-adjust: exact; -webkit-print-color-adjust: exact }
          body { font: 10pt/1.35 Helvetica, Arial, sans-serif; overflow-wrap: anywhere }
          ${style}
        </style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
