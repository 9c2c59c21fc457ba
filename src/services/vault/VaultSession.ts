import { type AppServices, createServices } from "@/services/AppServices";
import { createVaultPlatform, type SessionOptions } from "./createVaultPlatform";
import { FileCipher } from "./FileCipher";

/** An unlocked vault. Everything decrypted is reachable only through this object. */
export type VaultSession = {
	cipher: FileCipher;
	library: AppServices;
	/** The same services as library, over encrypted storage. */
	services: AppServices;
};

/** Takes ownership of masterKey. Aborting options.lockSignal destroys the key, stops the jobs and clears the sandbox. */
export function createVaultSession(library: AppServices, masterKey: Uint8Array, options: SessionOptions): VaultSession {
	const cipher = new FileCipher(library.platform, masterKey);
	const services = createServices(createVaultPlatform(library.platform, cipher, options), library);
	options.lockSignal.addEventListener("abort", () => {
		cipher.destroyKey();
		void services.jobs.cancelAllJobs();
		services.passwords.clearPasswords();
		services.sandbox.clearMemory();
	});
	return { cipher, library, services };
}
