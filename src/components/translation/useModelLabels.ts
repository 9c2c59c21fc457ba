import { useTranslation } from "react-i18next";
import type { Language } from "@/domain/translation/languages";
import { formatFileSize } from "@/i18n/formatters";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import { useTranslationModels } from "@/stores/translationHooks";
import { formatModelState } from "./formatModelState";

/** Returns a function that gives a language's name, and its model's state and size, as the props of a row. */
export function useModelLabels(): (language: Language) => { label: string; description: string } {
	const { t } = useTranslation();
	const uiLanguage = useUiLanguage();
	const models = useTranslationModels();
	return (language) => {
		const { sizeBytes } = models[language];
		const state = formatModelState(t, models[language]);
		return {
			label: t(`translate.languages.${language}`),
			description: sizeBytes === undefined ? state : `${state} · ${formatFileSize(sizeBytes, uiLanguage)}`,
		};
	};
}
