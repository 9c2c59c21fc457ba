import { isNumeric } from "@/domain/layout/textPatterns";
import { MAX_PAGE_COUNT } from "@/domain/limits";
import { createHtmlDocument, escapeHtml } from "@/lib/html";
import type { Language } from "./languages";
import { parseTableRows, type TranslationBlock, type TranslationPage } from "./TranslationPage";

/** A translated page can overflow onto a second sheet, so a longer document flows freely to stay within the page limit. */
const MAX_PAGE_COUNT_WITH_BREAKS = MAX_PAGE_COUNT / 2;

const CSS = `
main { font: 10.5pt/1.4 sans-serif; overflow-wrap: break-word }
h2 { margin: 14pt 0 6pt; font-size: 13pt; page-break-after: avoid }
p, table { margin: 0 0 8pt }
table { width: 99.8%; border-collapse: collapse; font-size: 9.5pt }
tr { page-break-inside: avoid }
td { padding: 3pt 5pt; border: 0.5pt solid #888 }
.centered { text-align: center }
.number { text-align: right }`;
const PAGE_BREAK_CSS = "section + section { page-break-before: always }";

function createCellHtml(text: string): string {
	return `<td${isNumeric(text) ? ' class="number"' : ""}>${escapeHtml(text)}</td>`;
}

function createBlockHtml({ kind, isCentered, original, translation }: TranslationBlock): string {
	const text = translation ?? original;
	if (kind === "table") {
		const rows = parseTableRows(text).map((cells) => `<tr>${cells.map(createCellHtml).join("")}</tr>`);
		return `<table>${rows.join("")}</table>`;
	}
	const tagName = kind === "heading" ? "h2" : "p";
	return `<${tagName}${isCentered ? ' class="centered"' : ""}>${escapeHtml(text)}</${tagName}>`;
}

/** The lang attribute selects the regional forms of the characters that Chinese, Japanese and Korean share. */
export function createTranslationHtml(pages: readonly TranslationPage[], language: Language): string {
	const sections = pages
		.filter((page) => page.blocks.length > 0)
		.map((page) => `<section>${page.blocks.map(createBlockHtml).join("")}</section>`);
	return createHtmlDocument(
		`<main lang="${language === "zh" ? "zh-CN" : language}">${sections.join("")}</main>`,
		sections.length <= MAX_PAGE_COUNT_WITH_BREAKS ? CSS + PAGE_BREAK_CSS : CSS,
	);
}
