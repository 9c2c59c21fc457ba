import { NAME_PATTERN } from "./readContent";

/** content.slice(start, end) is operands followed by operator. */
export type Operation = { operator: string; operands: string; start: number; end: number };

/** Matches an operator, or a token whose letters could be mistaken for one. Numbers and brackets are skipped. */
const TOKEN_SOURCE = String.raw`([A-Za-z'"][A-Za-z*]*)|\(|<[\dA-Fa-f\s]*>|%[^\r\n]*|${NAME_PATTERN.source}`;
const OPERAND_KEYWORDS = new Set(["true", "false", "null"]);

function findStringEnd(content: string, startIndex: number): number {
	let index = startIndex;
	for (let depth = 1; depth > 0 && index < content.length; index++) {
		const character = content[index];
		if (character === "\\") index++;
		else if (character === "(") depth++;
		else if (character === ")") depth--;
	}
	return index;
}

/** The data of an inline image has no declared length. It ends at an "EI" that is followed by text. */
function findInlineImageEnd(content: string, startIndex: number, imageEntries: string): number {
	const endPattern = /EI(?=\s[\s -~]{8}|(\s[\s -~]*)?$)/g;
	// ASCII85 data is text, and its lines can end in "EI".
	const isAscii85 = /\/A(SCII)?85/.test(imageEntries);
	endPattern.lastIndex = isAscii85 ? Math.max(content.indexOf("~>", startIndex), startIndex) : startIndex;
	return endPattern.exec(content)?.index ?? content.length;
}

export function* parseOperations(content: string): Generator<Operation> {
	const tokenPattern = new RegExp(TOKEN_SOURCE, "g");
	let start = 0;
	for (let match = tokenPattern.exec(content); match; match = tokenPattern.exec(content)) {
		const end = tokenPattern.lastIndex;
		const operator = match[1];
		if (match[0] === "(") tokenPattern.lastIndex = findStringEnd(content, end);
		if (!operator || OPERAND_KEYWORDS.has(operator)) continue;
		const operands = content.slice(start, match.index);
		if (operator === "ID") tokenPattern.lastIndex = findInlineImageEnd(content, end, operands);
		yield { operator, operands, start, end };
		start = end;
	}
}

export function replaceOperations(content: string, replacements: ReadonlyMap<Operation, string>): string {
	const parts: string[] = [];
	let index = 0;
	for (const [{ start, end }, replacement] of [...replacements].sort(([left], [right]) => left.start - right.start)) {
		parts.push(content.slice(index, start), replacement);
		index = end;
	}
	return [...parts, content.slice(index)].join(" ");
}
