import type { TFunction } from "i18next";
import type { TranslationModel } from "@/services/translation/ModelRepository";

export function formatModelState(t: TFunction, { state, progress }: TranslationModel): string {
	return t(`translate.models.${state}`, { percent: Math.round(progress * 100) });
}
