export const UI_LANGUAGES = ["vi", "en"] as const;
export type UiLanguage = (typeof UI_LANGUAGES)[number];

/** Returns the first supported language in languageCodes, or English. */
export function selectUiLanguage(languageCodes: readonly string[]): UiLanguage {
	return languageCodes.find((code): code is UiLanguage => UI_LANGUAGES.some((language) => language === code)) ?? "en";
}
