import { type ConfigPlugin, withPlugins } from "expo/config-plugins";

const KEEP_RULES = [
	"-keep class com.google.mlkit.** { *; }",
	"-keep class * implements com.google.firebase.components.ComponentRegistrar { <init>(); }",
];

/** ML Kit creates its components by reflection. Without these rules R8 removes them, and OCR fails in release builds. */
const withMlKitKeepRules: ConfigPlugin = (config) =>
	withPlugins(config, [["expo-build-properties", { android: { extraProguardRules: KEEP_RULES.join("\n") } }]]);

export default withMlKitKeepRules;
