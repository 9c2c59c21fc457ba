import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";
import path from "node:path";
import { AndroidConfig, type AndroidManifest } from "expo/config-plugins";

/** docs/privacy.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
	"android.permission.ACCESS_NETWORK_STATE",
	"android.permission.CAMERA",
	"android.permission.DETECT_SCREEN_CAPTURE",
	"android.permission.INTERNET",
	"android.permission.USE_BIOMETRIC",
	"android.permission.USE_FINGERPRINT",
	"android.permission.VIBRATE",
];
const EXPECTED_REMOVED_COMPONENTS = [
	"com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
	"com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService",
	"com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver",
];
const LIBRARY_MANIFESTS = "node_modules/{*,@*/*}/android/src/main/AndroidManifest*.xml";

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

type ManifestElement = { $: { "android:name": string; "tools:node"?: string } };

function getRemovedNames(elements: ManifestElement[]): string[] {
	return elements.filter(({ $ }) => $["tools:node"] === "remove").map(({ $ }) => $["android:name"]);
}

/** Returns the permissions that remain after Gradle merges the manifests of npm libraries into appManifest. */
async function getMergedPermissions(appManifest: AndroidManifest): Promise<string[]> {
	const libraryManifests = await Promise.all(globSync(LIBRARY_MANIFESTS).map(readAndroidManifestAsync));
	const elements = [appManifest, ...libraryManifests].flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
	const declaredNames = new Set(elements.map(({ $ }) => $["android:name"]));
	return [...declaredNames.difference(new Set(getRemovedNames(elements)))].sort();
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
	const appDirectory = path.join(projectDirectory, "android/app");
	const manifest = await readAndroidManifestAsync(path.join(appDirectory, "src/main/AndroidManifest.xml"));
	assert.deepEqual(await getMergedPermissions(manifest), EXPECTED_PERMISSIONS);

	const { $: attributes, service = [], receiver = [] } = getMainApplicationOrThrow(manifest);
	assert.deepEqual(getRemovedNames([...service, ...receiver]), EXPECTED_REMOVED_COMPONENTS);

	assert.equal(attributes["android:allowBackup"], "false");
	assert.equal(attributes["android:dataExtractionRules"], "@xml/data_extraction_rules");
	const extractionRules = readFileSync(path.join(appDirectory, "src/main/res/xml/data_extraction_rules.xml"), "utf8");
	assert.match(extractionRules, /<device-transfer>.*<exclude domain="file" path="\."\/>.*<\/device-transfer>/s);

	const [activityPath] = globSync(path.join(appDirectory, "src/main/java/**/MainActivity.kt"));
	assert.match(readFileSync(activityPath, "utf8"), /fun onNewIntent.*intent\.setType\(null\).*super\.onCreate/s);

	const keepRules = readFileSync(path.join(appDirectory, "proguard-rules.pro"), "utf8");
	assert.match(keepRules, /^-keep class com\.google\.mlkit\.\*\*/m);
}
