import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import type { ModelArchives } from "../../src/domain/sandbox/translationMethods";
import { LANGUAGES, type Language, type LanguagePair } from "../../src/domain/translation/languages";
import { MANIFEST_FILE_NAME, type ModelFile, type ModelManifest } from "../../src/domain/translation/modelManifest";
import { createAbbreviationFile } from "./abbreviations";

/** By the first part of Mozilla's file names. */
const FILE_ROLES: Record<string, keyof ModelArchives | undefined> = {
	model: "weights",
	lex: "shortlist",
	vocab: "vocabulary",
	srcvocab: "vocabulary",
	trgvocab: "targetVocabulary",
};

export type HostFile = Pick<ModelFile, "from" | "path" | "role"> & { bytes: Uint8Array };

export function computeSha256(bytes: Uint8Array): string {
	return createHash("sha256").update(bytes).digest("hex");
}

/** Returns the name of the direction's directory on the host, such as "vien". */
export function getDirectionName({ from, to }: LanguagePair): string {
	return `${from}${to}`;
}

/** Returns no files if the mirror lacks direction. */
export function readMirrorFiles(mirrorDirectory: string, direction: LanguagePair): HostFile[] {
	const directory = path.join(mirrorDirectory, getDirectionName(direction));
	if (!existsSync(directory)) return [];
	return readdirSync(directory).flatMap((fileName) => {
		const role = FILE_ROLES[fileName.split(".")[0]];
		if (!role || !fileName.endsWith(".gz")) return [];
		const bytes = readFileSync(path.join(directory, fileName));
		return { role, from: direction.from, path: `${getDirectionName(direction)}/${fileName}`, bytes };
	});
}

function listModelDirections(language: Language): LanguagePair[] {
	if (language === "en") return [];
	return [
		{ from: language, to: "en" },
		{ from: "en", to: language },
	];
}

/** Returns the manifest and the abbreviation lists by host path. A language is listed only with both directions. */
export function createHostIndex(getDirectionFiles: (direction: LanguagePair) => HostFile[]): Map<string, Uint8Array> {
	const indexFiles = new Map<string, Uint8Array>();
	const manifest: ModelManifest = { formatVersion: 1, languages: {} };
	for (const language of LANGUAGES) {
		const directionFiles = listModelDirections(language).map(getDirectionFiles);
		if (directionFiles.some((files) => files.length === 0)) continue;
		const abbreviationFile: HostFile = {
			role: "abbreviations",
			from: language,
			path: `abbreviations/${language}.txt`,
			bytes: createAbbreviationFile(language),
		};
		indexFiles.set(abbreviationFile.path, abbreviationFile.bytes);
		manifest.languages[language] = [abbreviationFile, ...directionFiles.flat()].map(({ bytes, ...file }) => ({
			...file,
			sizeBytes: bytes.length,
			sha256: computeSha256(bytes),
		}));
	}
	return indexFiles.set(MANIFEST_FILE_NAME, Buffer.from(JSON.stringify(manifest, null, "\t")));
}
