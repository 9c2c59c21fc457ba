import { Zip, ZipPassThrough } from "fflate";
import type { JobContext } from "@/domain/job";
import { yieldToEventLoop } from "@/lib/cancellation";
import type { FileStorage } from "@/platform/FileStorage";

export type ZipEntry = { name: string; readBytes: () => Promise<Uint8Array> };

/** Writes entries, whose names must be unique, to a new file without compression. One entry is in memory at a time. */
export async function writeZipFile(
	files: FileStorage,
	path: string,
	entries: readonly ZipEntry[],
	{ signal, reportProgress }: JobContext,
): Promise<void> {
	const chunks: Uint8Array[] = [];
	const zip = new Zip((error, chunk) => {
		if (error) throw error;
		chunks.push(chunk);
	});

	async function flushChunks(): Promise<void> {
		for (const chunk of chunks.splice(0)) await files.appendBytes(path, chunk);
	}

	for (const [index, { name, readBytes }] of entries.entries()) {
		reportProgress(index, entries.length);
		const stream = new ZipPassThrough(name);
		zip.add(stream);
		stream.push(await readBytes(), true);
		await flushChunks();
		await yieldToEventLoop(signal);
	}
	zip.end();
	await flushChunks();
}
