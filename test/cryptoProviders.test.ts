import { browserCrypto } from "../dev/standIns/browserCrypto";
import { nodeCrypto } from "./fakes/nodeCrypto";

const GCM_PARAMETERS = { key: new Uint8Array(32), nonce: new Uint8Array(12), additionalData: new Uint8Array() };
const CBC_PARAMETERS = { key: new Uint8Array(16), iv: new Uint8Array(16) };

function formatHex(bytes) {
	return Buffer.from(bytes).toString("hex");
}

describe.each([
	["the phone's adapter", nodeCrypto],
	["the preview's stand-in", browserCrypto],
])("%s", (_name, crypto) => {
	test("SHA-256 matches the FIPS 180 vector", () => {
		expect(formatHex(crypto.computeHash("sha256", Uint8Array.of(97, 98, 99)))).toBe(
			"ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
		);
	});

	test("AES-CBC adds no padding", () => {
		expect(formatHex(crypto.encryptAesCbc(CBC_PARAMETERS, new Uint8Array(16)))).toBe(
			"66e94bd4ef8a2c3b884cfa59ca342b2e",
		);
	});

	test("AES-CBC decrypts its own output", () => {
		const ciphertext = crypto.encryptAesCbc(CBC_PARAMETERS, new Uint8Array(32).fill(7));
		expect(formatHex(crypto.decryptAesCbc(CBC_PARAMETERS, ciphertext))).toBe("07".repeat(32));
	});

	test("AES-GCM returns the ciphertext followed by the tag", async () => {
		expect(formatHex(await crypto.encryptAesGcm(GCM_PARAMETERS, new Uint8Array(16)))).toBe(
			"cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919",
		);
	});

	test("AES-GCM decrypts its own output", async () => {
		const ciphertext = await crypto.encryptAesGcm(GCM_PARAMETERS, Uint8Array.of(1, 2, 3));
		expect(formatHex(await crypto.decryptAesGcm(GCM_PARAMETERS, ciphertext))).toBe("010203");
	});

	test("AES-GCM returns null for different additional data", async () => {
		const ciphertext = await crypto.encryptAesGcm(GCM_PARAMETERS, Uint8Array.of(1, 2, 3));
		expect(await crypto.decryptAesGcm({ ...GCM_PARAMETERS, additionalData: Uint8Array.of(1) }, ciphertext)).toBeNull();
	});

	test("AES-GCM returns null for input shorter than a tag", async () => {
		expect(await crypto.decryptAesGcm(GCM_PARAMETERS, new Uint8Array(4))).toBeNull();
	});

	test("scrypt matches the RFC 7914 vector", async () => {
		const parameters = { cost: 16, blockSize: 1, parallelization: 1, keyByteCount: 8 };
		expect(formatHex(await crypto.deriveScryptKey("", new Uint8Array(), parameters))).toBe("77d6576238657b20");
	});
});
