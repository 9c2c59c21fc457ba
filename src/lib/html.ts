/** The system printer loads remote resources on both platforms and runs scripts on iOS unless the page forbids it. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

/** Escapes text for element content and quoted attribute values. */
export function escapeHtml(text: string): string {
	return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns a page for HtmlPrinter. Images and fonts in bodyHtml and css must be data URIs. */
export function createHtmlDocument(bodyHtml: string, css: string): string {
	return [
		'<!doctype html><html><head><meta charset="utf-8">',
		`<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
		`<style>html { -webkit-print-color-adjust: exact } body { margin: 0 } ${css}</style>`,
		`</head><body>${bodyHtml}</body></html>`,
	].join("");
}
