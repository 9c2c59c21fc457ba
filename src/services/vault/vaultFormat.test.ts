import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { createTestServices } from "@test/createTestServices";
import { decryptVaultFile, unwrapMasterKey } from "@test/independentVaultDecryptor";
import { getSession, TEST_PIN } from "@test/testVault";
import { Vault } from "./Vault";

const FIXTURE_DIRECTORY = path.join(__dirname, "../../../test/fixtures/vault-v1");
const FIXTURE_TEXT = "Cộng hòa Xã hội Chủ nghĩa Việt Nam. Căn cước công dân số 001099012345, cấp cho Nguyễn Thị Mẫu.";

function readFixture(name) {
	return readFileSync(path.join(FIXTURE_DIRECTORY, name));
}

async function launchFixtureVault() {
	const library = await createTestServices();
	for (const name of readdirSync(path.join(FIXTURE_DIRECTORY, "keystore"))) {
		library.platform.secureStore.items.set(path.parse(name).name, readFixture(`keystore/${name}`).toString());
	}
	await library.platform.files.writeBytes("vault/files/notes/card.txt", readFixture("card.trgv"));
	const vault = new Vault(library);
	await vault.loadVault();
	return vault;
}

test("the independent decryptor opens the version 1 fixture", () => {
	const masterKey = unwrapMasterKey(readFixture("keystore/vault-key.json").toString(), TEST_PIN);
	expect(decryptVaultFile(masterKey, "notes/card.txt", readFixture("card.trgv")).toString()).toBe(FIXTURE_TEXT);
});

test("the app opens the version 1 fixture", async () => {
	const vault = await launchFixtureVault();
	await vault.unlockWithPin(TEST_PIN);
	expect(await getSession(vault).services.platform.files.readText("notes/card.txt")).toBe(FIXTURE_TEXT);
});

test("the app reads the version 1 attempt count", async () => {
	const vault = await launchFixtureVault();
	expect(vault.keys.attempts.store.getState().failedAttemptCount).toBe(3);
});

test("the independent decryptor opens what the app writes today", async () => {
	const library = await createTestServices();
	const vault = new Vault(library);
	await vault.createVault(TEST_PIN);
	const plaintext = Buffer.alloc(150_000, FIXTURE_TEXT);
	await getSession(vault).services.platform.files.writeBytes("notes/long.txt", plaintext);

	const masterKey = unwrapMasterKey(library.platform.secureStore.items.get("vault-key"), TEST_PIN);
	const storedBytes = Buffer.from(await library.platform.files.readBytes("vault/files/notes/long.txt"));
	expect(decryptVaultFile(masterKey, "notes/long.txt", storedBytes).equals(plaintext)).toBe(true);
});
