import type { TFunction } from "i18next";
import { foldText } from "@/domain/text/foldText";
import * as definitions from "./definitions";
import type { ToolDefinition } from "./ToolDefinition";

const SEARCHED_FIELDS = ["label", "title", "keywords"] as const;
const SEARCHED_LANGUAGES = ["en", "vi"];

const TOOLS: readonly ToolDefinition[] = Object.values(definitions).sort(
	(left, right) => left.position - right.position,
);

export function getTool(toolId: string): ToolDefinition {
	const tool = TOOLS.find(({ id }) => id === toolId);
	if (!tool) throw new RangeError(`No tool has toolId ${toolId}`);
	return tool;
}

function splitWords(text: string): string[] {
	return foldText(text).match(/[a-z0-9]+/g) ?? [];
}

/** Returns the tools that have a word starting with each word of query, in either language and ignoring diacritics. */
export function searchTools(t: TFunction, query: string): readonly ToolDefinition[] {
	const terms = splitWords(query);
	if (terms.length === 0) return TOOLS;
	return TOOLS.filter(({ messageKey }) => {
		const texts = SEARCHED_LANGUAGES.flatMap((lng) =>
			SEARCHED_FIELDS.map((field) => t(`${messageKey}.${field}`, { lng })),
		);
		const words = splitWords(`PDF ${texts.join(" ")}`);
		return terms.every((term) => words.some((word) => word.startsWith(term)));
	});
}
