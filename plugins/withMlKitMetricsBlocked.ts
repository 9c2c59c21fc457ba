import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withInfoPlist } from "expo/config-plugins";

const TRANSPORT_PACKAGE = "com.google.android.datatransport.runtime";
const TRANSPORT_SERVICES = ["backends.TransportBackendDiscovery", "scheduling.jobscheduling.JobInfoSchedulerService"];
const TRANSPORT_RECEIVERS = ["scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver"];
/** 32 zero bytes, which is the SHA-256 digest of no known public key. */
const UNMATCHABLE_KEY_DIGEST = Buffer.alloc(32).toString("base64");

type ManifestComponent = { $: { "android:name": string } };

/** Returns components plus one manifest merger removal marker for each of classNames. Repeating it adds no duplicate. */
function addRemovalMarkers(components: ManifestComponent[], classNames: string[]): ManifestComponent[] {
	const qualifiedNames = classNames.map((className) => `${TRANSPORT_PACKAGE}.${className}`);
	return [
		...components.filter((component) => !qualifiedNames.includes(component.$["android:name"])),
		...qualifiedNames.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
	];
}

/** Without a backend and schedulers, Google's data transport library drops events instead of uploading them. */
const withAndroidTransportRemoved: ConfigPlugin = (config) =>
	withAndroidManifest(config, (modConfig) => {
		AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
		application.service = addRemovalMarkers(application.service ?? [], TRANSPORT_SERVICES);
		application.receiver = addRemovalMarkers(application.receiver ?? [], TRANSPORT_RECEIVERS);
		return modConfig;
	});

/** App Transport Security refuses every connection to a domain whose pinned key does not match. */
const withIosDomainBlocked: ConfigPlugin = (config) =>
	withInfoPlist(config, (modConfig) => {
		modConfig.modResults.NSAppTransportSecurity = {
			...(modConfig.modResults.NSAppTransportSecurity as object),
			NSPinnedDomains: {
				"googleapis.com": {
					NSIncludesSubdomains: true,
					NSPinnedLeafIdentities: [{ "SPKI-SHA256-BASE64": UNMATCHABLE_KEY_DIGEST }],
				},
			},
		};
		return modConfig;
	});

/** ML Kit uploads usage metrics and has no setting that disables them. */
const withMlKitMetricsBlocked: ConfigPlugin = (config) => withIosDomainBlocked(withAndroidTransportRemoved(config));

export default withMlKitMetricsBlocked;
