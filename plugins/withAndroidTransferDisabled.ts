import path from "node:path";
import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod, XML } from "expo/config-plugins";

const RESOURCE_NAME = "data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const withRulesFile: ConfigPlugin = (config) =>
	withDangerousMod(config, [
		"android",
		async (modConfig) => {
			const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(modConfig.modRequest.projectRoot);
			const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
			await XML.writeXMLAsync({
				path: path.join(resourceDirectory, "xml", `${RESOURCE_NAME}.xml`),
				xml: { "data-extraction-rules": { "cloud-backup": exclusions, "device-transfer": exclusions } },
			});
			return modConfig;
		},
	]);

/** From Android 12, allowBackup="false" does not stop device-to-device transfer. These rules exclude all storage from it. */
const withAndroidTransferDisabled: ConfigPlugin = (config) =>
	withAndroidManifest(withRulesFile(config), (modConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
		application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
		return modConfig;
	});

export default withAndroidTransferDisabled;
