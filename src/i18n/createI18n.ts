import { createInstance, type i18n as I18n } from "i18next";
import type { UiLanguage } from "./languages";
import { getResources } from "./resources";

export function createI18n(language: UiLanguage): I18n {
	const i18n = createInstance();
	i18n.init({
		lng: language,
		fallbackLng: false,
		initAsync: false,
		resources: { en: getResources("en"), vi: getResources("vi") },
		// React Native renders strings as text, so HTML escaping would show entities.
		interpolation: { escapeValue: false },
	});
	return i18n;
}
