import { useTranslation } from "react-i18next";
import { selectUiLanguage, type UiLanguage } from "./languages";

export function useUiLanguage(): UiLanguage {
	const { i18n } = useTranslation();
	return selectUiLanguage([i18n.language]);
}
