import { z } from "zod";
import type { Drawing } from "@/domain/annotation/Drawing";
import { type Signature, signatureSchema } from "@/domain/annotation/Signature";
import { normalizeTitle } from "@/domain/document";
import { createId } from "@/lib/createId";
import type { FileStorage } from "@/platform/FileStorage";
import type { AppServices } from "@/services/AppServices";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";
import {
	commitMetadata,
	deleteCommittedDirectory,
	getMetadataPath,
	listRevisions,
} from "@/services/storage/metadataFiles";
import { readJsonFile } from "@/services/storage/readJsonFile";

const SIGNATURES_DIRECTORY = "signatures";
const FORMAT_VERSION = 1;

const metadataFileSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), signature: signatureSchema });

export function getSignatureDirectory(signatureId: string): string {
	return `${SIGNATURES_DIRECTORY}/${signatureId}`;
}

async function readSignature(files: FileStorage, signatureId: string): Promise<Signature> {
	const directory = getSignatureDirectory(signatureId);
	const [revision] = await listRevisions(files, directory);
	return (await readJsonFile(files, getMetadataPath(directory, revision), metadataFileSchema)).signature;
}

async function commitSignature(files: FileStorage, signature: Signature): Promise<void> {
	const directory = getSignatureDirectory(signature.id);
	const [revision = 0] = await listRevisions(files, directory);
	const metadata = metadataFileSchema.parse({ formatVersion: FORMAT_VERSION, signature });
	await commitMetadata(files, directory, revision + 1, metadata);
}

/** Returns the signatures, oldest first. A directory without readable metadata is skipped. */
export async function listSignatures({ platform: { files } }: AppServices): Promise<Signature[]> {
	const entries = await files.listDirectory(SIGNATURES_DIRECTORY);
	const results = await Promise.allSettled(entries.map(({ name }) => readSignature(files, name)));
	return results
		.flatMap((result) => (result.status === "fulfilled" ? [result.value] : []))
		.sort((left, right) => left.createdAt.localeCompare(right.createdAt));
}

export async function createSignature(
	{ platform: { files } }: AppServices,
	{ name, drawing, pngBytes }: { name: string; drawing: Drawing; pngBytes: Uint8Array },
): Promise<Signature> {
	await assertFreeSpace(files);
	const id = createId();
	const pngPath = `${getSignatureDirectory(id)}/signature.png`;
	const signature = { ...drawing, id, name: normalizeTitle(name), pngPath, createdAt: new Date().toISOString() };
	await insertSignature(files, signature, () => files.writeBytes(pngPath, pngBytes));
	return signature;
}

/** Commits a new signature after writePng has written its pngPath. A failure leaves no file behind. */
export async function insertSignature(
	files: FileStorage,
	signature: Signature,
	writePng: () => Promise<void>,
): Promise<void> {
	try {
		await writePng();
		await commitSignature(files, signature);
	} catch (error) {
		await files.deletePath(getSignatureDirectory(signature.id));
		throw error;
	}
}

/** Deletes the directories that a crash left without metadata. */
export async function deleteUncommittedSignatures(files: FileStorage): Promise<void> {
	for (const { name } of await files.listDirectory(SIGNATURES_DIRECTORY)) {
		const directory = getSignatureDirectory(name);
		if ((await listRevisions(files, directory)).length === 0) await files.deletePath(directory);
	}
}

export async function renameSignature(
	{ platform: { files } }: AppServices,
	signatureId: string,
	name: string,
): Promise<void> {
	await commitSignature(files, { ...(await readSignature(files, signatureId)), name: normalizeTitle(name) });
}

export function deleteSignature({ platform: { files } }: AppServices, signatureId: string): Promise<void> {
	return deleteCommittedDirectory(files, getSignatureDirectory(signatureId));
}
