import Constants from "expo-constants";
import { getMozillaDownloadSizes } from "@/domain/translation/modelCatalog";
import type { ModelHost } from "@/platform/ModelHost";

export const nativeModelHost: ModelHost = {
	url: Constants.expoConfig?.extra?.modelHostUrl ?? null,
	getDownloadSizes: async () => getMozillaDownloadSizes(),
};
