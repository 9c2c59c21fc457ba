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

/** The Android MIME type and iOS type identifier of each file type that other apps can share. No text or URL is listed. */
const SHARED_FILE_TYPES = {
	"image/*": "public.image",
	"application/pdf": "com.adobe.pdf",
	"application/vnd.openxmlformats-officedocument.wordprocessingml.document":
		"org.openxmlformats.wordprocessingml.document",
	"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet": "org.openxmlformats.spreadsheetml.sheet",
	"application/vnd.openxmlformats-officedocument.presentationml.presentation":
		"org.openxmlformats.presentationml.presentation",
	"application/msword": "com.microsoft.word.doc",
	"application/vnd.ms-excel": "com.microsoft.excel.xls",
	"application/vnd.ms-powerpoint": "com.microsoft.powerpoint.ppt",
};

const IOS_TYPE_CONDITION = Object.values(SHARED_FILE_TYPES)
	.map((identifier) => `ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "${identifier}"`)
	.join(" OR ");

/** Completes app.json with the version, share target, permission texts, model host and identity of APP_VARIANT. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
	const variantName = process.env.APP_VARIANT ?? "production";
	const variant = VARIANTS[variantName];
	if (!variant) throw new Error(`APP_VARIANT "${variantName}" must be one of ${Object.keys(VARIANTS).join(", ")}`);

	const name = `${config.name}${variant.nameSuffix}`;
	const shareIntentOptions = {
		androidIntentFilters: Object.keys(SHARED_FILE_TYPES),
		androidMultiIntentFilters: Object.keys(SHARED_FILE_TYPES),
		iosActivationRules: `SUBQUERY(extensionItems, $item, SUBQUERY($item.attachments, $attachment, ${IOS_TYPE_CONDITION}).@count > 0).@count > 0`,
		iosShareExtensionDisplayName: name,
	};
	return {
		...config,
		name,
		plugins: [...(config.plugins ?? []), ["expo-share-intent", shareIntentOptions]],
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
