import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import type { ModelArchives } from "../../src/domain/sandbox/translationMethods";
import { detectLanguage } from "../../src/domain/translation/detectLanguage";
import type { Language, LanguagePair } from "../../src/domain/translation/languages";
import type { ModelCatalog } from "../../src/domain/translation/modelCatalog";
import { MANIFEST_FILE_NAME } from "../../src/domain/translation/modelManifest";
import { type BergamotModel, loadBergamotModel } from "../../src/sandbox/translation/loadBergamotModel";
import { createNodeRuntime } from "./bergamotRuntime";
import { computeSha256, createHostIndex, getDirectionName, readMirrorFiles } from "./hostIndex";

const TEST_SENTENCES: Record<Language, string> = {
	vi: "Vui lòng ký hợp đồng.",
	en: "Please sign the contract.",
	zh: "请签署合同。",
	ja: "契約書に署名してください。",
	ko: "계약서에 서명해 주세요.",
	fr: "Veuillez signer le contrat.",
	es: "Por favor, firme el contrato.",
	de: "Bitte unterschreiben Sie den Vertrag.",
};

function writeFileAtomically(filePath: string, bytes: Uint8Array): void {
	mkdirSync(path.dirname(filePath), { recursive: true });
	writeFileSync(`${filePath}.partial`, bytes);
	renameSync(`${filePath}.partial`, filePath);
}

/** Keeps a verified file from an earlier run. expectedSha256 is the hash of the decompressed content. */
async function mirrorFile(url: string, outputPath: string, expectedSha256: string): Promise<void> {
	if (existsSync(outputPath) && computeSha256(gunzipSync(readFileSync(outputPath))) === expectedSha256) return;
	const response = await fetch(url);
	if (!response.ok) throw new Error(`url ${url} returned status ${response.status}`);
	const archive = await response.bytes();
	const sha256 = computeSha256(gunzipSync(archive));
	if (sha256 !== expectedSha256) throw new Error(`url ${url} has sha256 ${sha256}, expected ${expectedSha256}`);
	writeFileAtomically(outputPath, archive);
}

export function loadMirroredModel(mirrorDirectory: string, direction: LanguagePair): Promise<BergamotModel> {
	const files = readMirrorFiles(mirrorDirectory, direction);
	const archives = Object.fromEntries(files.map(({ role, bytes }) => [role, bytes])) as ModelArchives;
	return loadBergamotModel(createNodeRuntime(), archives);
}

async function translateTestSentence(outputDirectory: string, direction: LanguagePair): Promise<string> {
	const model = await loadMirroredModel(outputDirectory, direction);
	const [translation] = model.translateSentences([TEST_SENTENCES[direction.from]]);
	if (detectLanguage(translation) !== direction.to) {
		throw new Error(
			`Model ${getDirectionName(direction)} returned "${translation}", expected language ${direction.to}`,
		);
	}
	return translation;
}

/** Fills outputDirectory with what the model host serves. It has a manifest only if every check passed. */
export async function buildMirror(
	catalog: ModelCatalog,
	outputDirectory: string,
	logLine: (line: string) => void,
): Promise<void> {
	rmSync(path.join(outputDirectory, MANIFEST_FILE_NAME), { force: true });
	for (const direction of catalog.directions) {
		for (const file of direction.files) {
			const outputPath = path.join(outputDirectory, getDirectionName(direction), path.basename(file.path));
			await mirrorFile(`${catalog.baseUrl}/${file.path}`, outputPath, file.sha256);
		}
		logLine(`${direction.from} to ${direction.to}: ${await translateTestSentence(outputDirectory, direction)}`);
	}
	for (const [hostPath, bytes] of createHostIndex((direction) => readMirrorFiles(outputDirectory, direction))) {
		writeFileAtomically(path.join(outputDirectory, hostPath), bytes);
	}
}
