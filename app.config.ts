import type { ConfigContext, ExpoConfig } from "expo/config";
import englishLocale from "./locales/en.json";
import packageManifest from "./package.json";

/** Each variant has its own identifier, so all three install side by side. */
const VARIANTS: Record<string, { nameSuffix: string; identifierSuffix: string }> = {
	development: { nameSuffix: " Dev", identifierSuffix: ".dev" },
	preview: { nameSuffix: " Preview", identifierSuffix: ".preview" },
	production: { nameSuffix: "", identifierSuffix: "" },
};

/** Completes app.json with the version, the default permission texts and the identity of APP_VARIANT. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
	const variantName = process.env.APP_VARIANT ?? "production";
	const variant = VARIANTS[variantName];
	if (!variant) throw new Error(`APP_VARIANT "${variantName}" must be one of ${Object.keys(VARIANTS).join(", ")}`);

	return {
		...config,
		name: `${config.name}${variant.nameSuffix}`,
		scheme: `${config.scheme}${variant.identifierSuffix}`,
		version: packageManifest.version,
		android: { ...config.android, package: `${config.android?.package}${variant.identifierSuffix}` },
		ios: {
			...config.ios,
			bundleIdentifier: `${config.ios?.bundleIdentifier}${variant.identifierSuffix}`,
			infoPlist: { ...config.ios?.infoPlist, ...englishLocale.ios },
		},
	};
}
