import type { ConfigContext, ExpoConfig } from "expo/config";
import englishLocale from "./locales/en.json";
import packageManifest from "./package.json";

/** Each variant has its own identifier, so all three install side by side. */
const VARIANTS: Record<string, { nameSuffix: string; identifierSuffix: string }> = {
	development: { nameSuffix: " Dev", identifierSuffix: ".dev" },
	preview: { nameSuffix: " Preview", identifierSuffix: ".preview" },
	production: { nameSuffix: "", identifierSuffix: "" },
};

/** Returns MODEL_HOST_URL without a trailing slash. Only a production build requires it. */
function getModelHostUrl(variantName: string): string | undefined {
	const url = process.env.MODEL_HOST_URL;
	if (!url && variantName !== "production") return undefined;
	if (!url?.startsWith("https://") || !URL.canParse(url)) {
		throw new Error(
			`MODEL_HOST_URL "${url ?? ""}" must be the https:// address of the translation models in a ${variantName} ` +
				"build. See docs/translation.md, or set APP_VARIANT=development to build without it.",
		);
	}
	if (new URL(url).hostname.endsWith("googleapis.com")) {
		throw new Error(`MODEL_HOST_URL "${url}" must not be under googleapis.com, which the iOS app blocks`);
	}
	return url.replace(/\/+$/, "");
}

/** Completes app.json with the version, the default permission texts, the model host and the identity of APP_VARIANT. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
	const variantName = process.env.APP_VARIANT ?? "production";
	const variant = VARIANTS[variantName];
	if (!variant) throw new Error(`APP_VARIANT "${variantName}" must be one of ${Object.keys(VARIANTS).join(", ")}`);

	return {
		...config,
		name: `${config.name}${variant.nameSuffix}`,
		scheme: `${config.scheme}${variant.identifierSuffix}`,
		version: packageManifest.version,
		extra: { ...config.extra, modelHostUrl: getModelHostUrl(variantName) },
		android: { ...config.android, package: `${config.android?.package}${variant.identifierSuffix}` },
		ios: {
			...config.ios,
			bundleIdentifier: `${config.ios?.bundleIdentifier}${variant.identifierSuffix}`,
			infoPlist: { ...config.ios?.infoPlist, ...englishLocale.ios },
		},
	};
}
