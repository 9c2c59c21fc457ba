import { type DocumentMove, moveDocuments } from "@/services/vault/moveDocuments";
import { Vault } from "@/services/vault/Vault";
import type { TestPlatform } from "./createTestPlatform";
import { createTestServices, type TestServices } from "./createTestServices";
import { nodeCrypto } from "./fakes/nodeCrypto";

export const TEST_PIN = "246810";
export const WRONG_PIN = "000000";

/** Each real derivation takes a quarter of a second, and a fault scenario runs dozens. */
function lowerScryptCost(platform: TestPlatform) {
	platform.crypto = {
		...nodeCrypto,
		deriveScryptKey: (password, salt, parameters) =>
			nodeCrypto.deriveScryptKey(password, salt, { ...parameters, cost: 64 }),
	};
}

/** Returns the locked vault of library, as after a launch. */
export async function launchVault(library: TestServices) {
	lowerScryptCost(library.platform);
	const vault = new Vault(library);
	await vault.loadVault();
	return vault;
}

export async function restartVault(platform: TestPlatform) {
	return launchVault(await createTestServices(platform));
}

export function getSession(vault: Vault) {
	const { session } = vault.store.getState();
	if (!session) throw new Error("session is null because the vault is locked");
	return session;
}

/** Sets up an unlocked vault with TEST_PIN. */
export async function createTestVault(existingLibrary?: TestServices) {
	const library = existingLibrary ?? (await createTestServices());
	const vault = await launchVault(library);
	await vault.createVault(TEST_PIN);
	return { vault, library, platform: library.platform, services: getSession(vault).services };
}

export function moveTestDocument(vault: Vault, target: DocumentMove["target"], documentId: string) {
	const session = getSession(vault);
	return session.services.jobs.runJob({
		key: "move",
		documentIds: [],
		runTask: (context) => moveDocuments(session, { target, documentIds: [documentId] }, context),
	});
}

/** Returns the name of every file, key-value log, keystore item and cache file whose name or content has marker. */
export function findStoredMarker(platform: TestPlatform, marker: string | Uint8Array) {
	const { files, fileTransfer, keyValueStores, secureStore } = platform;
	const entries: [string, string | Uint8Array][] = [
		...files.bytesByPath,
		...secureStore.items,
		...[...fileTransfer.bytesByUri].filter(([uri]) => uri.startsWith("file:///cache/")),
		["key-value stores", JSON.stringify([...keyValueStores.logsByStoreId])],
	];
	return entries
		.filter((entry) => entry.some((part) => Buffer.from(part).includes(Buffer.from(marker))))
		.map(([name]) => name);
}
