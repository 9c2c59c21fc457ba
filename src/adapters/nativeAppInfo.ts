import Constants from "expo-constants";
import { getLocales } from "expo-localization";
import type { AppInfo } from "@/platform/system";

export const nativeAppInfo: AppInfo = {
	version: Constants.expoConfig?.version ?? "",
	getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
};
