const escapeHtml = (text: string) => text.replace(/[&<>"']/g, (char) => `&#${char.charCodeAt(0)};`);

interface PlainPage {
  title: string;
  paragraphs: string[];
  /** A button that posts back to the page's own address. */
  button?: string;
}

/** A small page in the app's look, for the few places where a browser stands in for the app. */
export const plainPage = ({ title, paragraphs, button }: PlainPage) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 34rem; margin: 3rem auto; padding: 0 1.25rem }
  button { width: 100%; height: 50px; border: 0; border-radius: 25px; background: #d4a84b; color: #1a1a1a; font: inherit; font-weight: 600; cursor: pointer }
</style>
<main>
<h1>${escapeHtml(title)}</h1>
${paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join("\n")}
${button ? `<form method="post"><button>${escapeHtml(button)}</button></form>` : ""}
</main>
</html>`;
