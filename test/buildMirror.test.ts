import { once } from "node:events";
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import type { LanguagePair } from "@/domain/translation/languages";
import { generateDirectionFiles, generateSampleHost } from "../dev/models/generateSampleModels";
import { buildMirror } from "../scripts/models/buildMirror";
import { computeSha256 } from "../scripts/models/hostIndex";

const SOURCE_FILES = generateSampleHost();
const DIRECTIONS: LanguagePair[] = [
	{ from: "vi", to: "en" },
	{ from: "en", to: "vi" },
];

const server = createServer((request, response) => {
	const bytes = SOURCE_FILES.get(request.url?.slice(1) ?? "");
	response.writeHead(bytes ? 200 : 404, { Connection: "close" }).end(bytes);
});
let outputDirectory: string;

beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
afterAll(() => once(server.close(), "close"));
beforeEach(() => {
	outputDirectory = mkdtempSync(path.join(tmpdir(), "trang-mirror-"));
});
afterEach(() => rmSync(outputDirectory, { recursive: true }));

function createCatalog() {
	const directions = DIRECTIONS.map((direction) => ({
		...direction,
		files: generateDirectionFiles(direction).map((file) => ({
			path: file.path,
			gzipBytes: file.bytes.length,
			sha256: computeSha256(gunzipSync(file.bytes)),
		})),
	}));
	return { baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, directions };
}

test("one sentence is translated per direction", async () => {
	const lines: string[] = [];
	await buildMirror(createCatalog(), outputDirectory, (line) => lines.push(line));
	expect(lines).toEqual(["vi to en: Please sign the contract.", "en to vi: Vui lòng ký hợp đồng."]);
});

test("the manifest has the hash of every mirrored file", async () => {
	await buildMirror(createCatalog(), outputDirectory, () => {});
	const files = JSON.parse(readFileSync(path.join(outputDirectory, "manifest.json"), "utf8")).languages.vi;
	expect(files).toHaveLength(7);
	for (const file of files) {
		expect(computeSha256(readFileSync(path.join(outputDirectory, file.path)))).toBe(file.sha256);
	}
});

test("a file with an unexpected hash is not written", async () => {
	const catalog = createCatalog();
	catalog.directions[0].files[0].sha256 = "0";
	await expect(buildMirror(catalog, outputDirectory, () => {})).rejects.toThrow("expected 0");
	expect(readdirSync(outputDirectory)).toEqual([]);
});

test("a missing source file is reported with its status", async () => {
	const catalog = createCatalog();
	catalog.directions[0].files[0].path = "missing.gz";
	await expect(buildMirror(catalog, outputDirectory, () => {})).rejects.toThrow("missing.gz returned status 404");
});

test("a model that returns the wrong language prevents the manifest", async () => {
	const catalog = createCatalog();
	catalog.directions[0].files = catalog.directions[1].files;
	await expect(buildMirror(catalog, outputDirectory, () => {})).rejects.toThrow("expected language en");
	expect(existsSync(path.join(outputDirectory, "manifest.json"))).toBe(false);
});
