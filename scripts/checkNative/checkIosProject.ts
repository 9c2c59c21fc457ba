import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

const LANGUAGES = ["en", "vi"];
const EXPECTED_PERMISSION_KEYS = [
	"NSCameraUsageDescription",
	"NSFaceIDUsageDescription",
	"NSPhotoLibraryUsageDescription",
];
/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEBUG_PERMISSION_KEY = "NSLocalNetworkUsageDescription";
const PERMISSION_KEY = /NS\w+UsageDescription/g;

function findPermissionKeys(fileContent: string): string[] {
	return (fileContent.match(PERMISSION_KEY) ?? []).filter((key) => key !== DEBUG_PERMISSION_KEY).sort();
}

export function checkIosProject(projectDirectory: string): void {
	const appDirectory = path.join(projectDirectory, "ios/Trang");
	const localizedPaths = LANGUAGES.map((language) => `Supporting/${language}.lproj/InfoPlist.strings`);
	for (const filePath of ["Info.plist", ...localizedPaths]) {
		const keys = findPermissionKeys(readFileSync(path.join(appDirectory, filePath), "utf8"));
		assert.deepEqual(keys, EXPECTED_PERMISSION_KEYS, `filePath ${filePath} has the permission keys ${keys.join(", ")}`);
	}

	const infoPlist = readFileSync(path.join(appDirectory, "Info.plist"), "utf8").replace(/>\s+</g, "><");
	// This key would expose the app's data to the Files app.
	assert.doesNotMatch(infoPlist, /UIFileSharingEnabled/);
	assert.match(infoPlist, /NSAllowsArbitraryLoads<\/key><false\/>/);
	assert.match(infoPlist, /NSPinnedDomains<\/key><dict><key>googleapis\.com<\/key>/);
	assert.match(infoPlist, /NSIncludesSubdomains<\/key><true\/>/);
	assert.match(infoPlist, /SPKI-SHA256-BASE64<\/key><string>A{43}=<\/string>/);
}
