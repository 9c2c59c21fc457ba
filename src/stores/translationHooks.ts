import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { LANGUAGES } from "@/domain/translation/languages";
import type { TranslationModels } from "@/services/translation/ModelRepository";
import { useServices } from "./ServicesContext";

/** A model that is not stored has the size of its download. */
export function useTranslationModels(): TranslationModels {
	const { platform, translationModels } = useServices();
	const models = useStore(translationModels.store);
	const { data: downloadSizes } = useQuery({
		queryKey: ["modelDownloadSizes"],
		queryFn: () => platform.modelHost.getDownloadSizes(),
	});
	const entries = LANGUAGES.map((language) => [
		language,
		{ sizeBytes: downloadSizes?.[language], ...models[language] },
	]);
	return Object.fromEntries(entries);
}
