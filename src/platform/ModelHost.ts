import type { DownloadSizes } from "@/domain/translation/modelManifest";

/** The static host of the translation models. */
export interface ModelHost {
	/** Has no trailing slash. Null in a development build that names no host. */
	url: string | null;
	/** Works offline: the phone contacts the host only for a download that the user asked for. */
	getDownloadSizes(): Promise<DownloadSizes>;
}
