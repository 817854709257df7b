import type { Card, Figure } from "./cards.js";
import { PAGE_STYLE } from "./page-style.js";
import { PREVIEW_IMAGE } from "./preview-image.js";
import { WORDING, type Language } from "./wording.js";

const PREVIEWED_FIGURES = 3;

interface PageContext {
  language: Language;
  /** `parcel/{pnu}` or `zone/{id}`; empty for the app's home. */
  path: string;
  publicUrl: string | null;
  isSample: boolean;
}

function escaped(text: string): string {
  return text.replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

function figureText({ label, value, notes = [] }: Figure): string {
  return notes.length > 0
    ? `${label} ${value} (${notes.join(", ")})`
    : `${label} ${value}`;
}

function figureHtml({ label, value, notes = [] }: Figure): string {
  const small = notes
    .map((note) => `<span>${escaped(note)}</span>`)
    .join(" · ");
  return `<div><dt>${escaped(label)}</dt><dd>${escaped(value)}<small>${small}</small></dd></div>`;
}

export function renderPage(
  card: Card,
  { language, path, publicUrl, isSample }: PageContext,
): string {
  const words = WORDING[language];
  const other = language === "ko" ? "en" : "ko";
  const title = isSample ? `[${words.sample}] ${card.title}` : card.title;
  const preview = Object.entries({
    type: "website",
    site_name: words.appName,
    locale: words.locale,
    title,
    description:
      card.figures.slice(0, PREVIEWED_FIGURES).map(figureText).join(" · ") ||
      card.subtitle,
    ...(publicUrl
      ? {
          url: `${publicUrl}/s/${path}${language === "ko" ? "" : `?lang=${language}`}`,
          image: `${publicUrl}/s/${PREVIEW_IMAGE.name}`,
          "image:alt": words.appName,
        }
      : {}),
  });
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${escaped(title)} · ${words.appName}</title>
${preview.map(([name, text]) => `<meta property="og:${name}" content="${escaped(text)}">`).join("\n")}
<meta name="twitter:card" content="summary_large_image">
<style>${PAGE_STYLE}</style>
</head>
<body>
<header><strong>${words.appName}</strong><a href="?lang=${other}" lang="${other}">${WORDING[other].ownName}</a></header>
<main>
<h1>${escaped(title)}</h1>
<p>${escaped(card.subtitle)}</p>
<dl>${card.figures.map(figureHtml).join("")}</dl>
<a href="app://${escaped(path)}">${words.open}</a>
</main>
<footer><small>${words.disclaimer}</small></footer>
</body>
</html>`;
}
