import * as errors from "./errors";
import type { UiLanguage } from "./languages";
import * as messages from "./messages";

/** Each export of the errors directory is one code. */
export type ErrorCode = keyof typeof errors;

type Translation = { [Area in keyof typeof messages]: (typeof messages)[Area]["en"] } & {
	errors: Record<ErrorCode, string>;
};

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: Translation };
	}
}

function selectTexts(groups: Record<string, Record<UiLanguage, unknown>>, language: UiLanguage): object {
	return Object.fromEntries(Object.entries(groups).map(([name, group]) => [name, group[language]]));
}

export function getResources(language: UiLanguage): { translation: object } {
	return { translation: { ...selectTexts(messages, language), errors: selectTexts(errors, language) } };
}
