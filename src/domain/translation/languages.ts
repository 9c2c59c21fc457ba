import { z } from "zod";

export const languageSchema = z.enum(["vi", "en", "zh", "ja", "ko", "fr", "es", "de"]);
export type Language = z.infer<typeof languageSchema>;
export const LANGUAGES = languageSchema.options;

/** from and to differ. */
export type LanguagePair = { from: Language; to: Language };

/** Returns the model directions that translate pair, in order. Every model has English on one side. */
export function listDirections(pair: LanguagePair): LanguagePair[] {
	if (pair.from === "en" || pair.to === "en") return [pair];
	return [
		{ from: pair.from, to: "en" },
		{ from: "en", to: pair.to },
	];
}

/** Returns the language whose download contains the model of direction. */
export function getModelLanguage(direction: LanguagePair): Language {
	return direction.from === "en" ? direction.to : direction.from;
}

export function swapLanguages({ from, to }: LanguagePair): LanguagePair {
	return { from: to, to: from };
}

/** Choosing the language of the other side swaps the two. */
export function changeLanguage(pair: LanguagePair, side: keyof LanguagePair, language: Language): LanguagePair {
	const changedPair = { ...pair, [side]: language };
	return changedPair.from === changedPair.to ? swapLanguages(pair) : changedPair;
}
