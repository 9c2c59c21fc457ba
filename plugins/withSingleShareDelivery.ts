import { AndroidConfig, CodeGenerator, type ConfigPlugin, withMainActivity } from "expo/config-plugins";

const IMPORTS = ["android.content.Intent", "expo.modules.shareintent.ExpoShareIntentSingleton"];

/**
 * Android passes a task's first intent again when it recreates the activity or opens it from Recents.
 * expo-share-intent takes every launch intent with a MIME type for a new share.
 */
const DROP_REPEATED_SHARE = `    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.type != null && (isFromRecents || savedInstanceState != null)) intent.setType(null)`;

/**
 * A share to a task whose process was killed arrives in onNewIntent before JavaScript runs, and React Native drops it.
 * This keeps it for getShareIntent. nativeIncomingShare clears it after a delivery.
 */
const KEEP_EARLY_SHARE = `  override fun onNewIntent(intent: Intent) {
    if (intent.type != null) ExpoShareIntentSingleton.intent = intent
    super.onNewIntent(intent)
  }`;

function insertCode(source: string, tag: string, code: string, followingLine: RegExp): string {
	return CodeGenerator.mergeContents({
		src: source,
		newSrc: code,
		tag,
		anchor: followingLine,
		offset: 0,
		comment: "//",
	}).contents;
}

/** Makes Android deliver each incoming share exactly once. */
const withSingleShareDelivery: ConfigPlugin = (config) =>
	withMainActivity(config, (modConfig) => {
		let source = AndroidConfig.CodeMod.addImports(modConfig.modResults.contents, IMPORTS, false);
		source = insertCode(source, "drop-repeated-share", DROP_REPEATED_SHARE, /super\.onCreate\(/);
		modConfig.modResults.contents = insertCode(source, "keep-early-share", KEEP_EARLY_SHARE, /override fun onCreate\(/);
		return modConfig;
	});

export default withSingleShareDelivery;
