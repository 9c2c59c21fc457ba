import { buf as updateCrc32 } from "crc-32";
import { Inflate, strFromU8 } from "fflate";
import { readDataOffset, readZipEntries, type ZipEntry, type ZipSource } from "@/domain/backup/zipDirectory";
import { concatBytes } from "@/lib/concatBytes";

/** Deflate expands data at most 1,032 times, so this also bounds the memory that a zip bomb can take. */
const CHUNK_BYTES = 128 * 1024;
const MAX_TEXT_BYTES = 100_000_000;

type ChunkListener = (chunk: Uint8Array) => Promise<void>;

/** Streams the entries of a zip archive. Await each call before the next. */
export class ZipFileReader {
	private constructor(
		private readonly source: ZipSource,
		readonly entriesByName: ReadonlyMap<string, ZipEntry>,
	) {}

	static async openArchive(source: ZipSource): Promise<ZipFileReader> {
		const entries = await readZipEntries(source);
		const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
		if (entriesByName.size < entries.length) throw new Error("The archive has duplicate entry names");
		return new ZipFileReader(source, entriesByName);
	}

	/** Returns null for a missing entry. */
	async getFileSize(name: string): Promise<number | null> {
		return this.entriesByName.get(name)?.sizeBytes ?? null;
	}

	async readText(name: string): Promise<string> {
		const { sizeBytes } = this.getEntry(name);
		if (sizeBytes > MAX_TEXT_BYTES) throw new RangeError(`sizeBytes ${sizeBytes} of ${name} exceeds MAX_TEXT_BYTES`);
		const chunks: Uint8Array[] = [];
		await this.readVerifiedChunks(name, async (chunk) => void chunks.push(chunk));
		return strFromU8(concatBytes(chunks));
	}

	/** Adds the CRC-32 check to readChunks. On Hermes it takes most of the time. */
	async readVerifiedChunks(name: string, onChunk: ChunkListener): Promise<void> {
		let crc32 = 0;
		await this.readChunks(name, (chunk) => {
			crc32 = updateCrc32(chunk, crc32);
			return onChunk(chunk);
		});
		if (crc32 !== this.getEntry(name).crc32) throw new Error(`crc32 ${crc32} of ${name} differs from the directory's`);
	}

	/** Calls onChunk at least once, then rejects if the content's size differs from the directory's. */
	async readChunks(name: string, onChunk: ChunkListener): Promise<void> {
		const entry = this.getEntry(name);
		const dataOffset = await readDataOffset(this.source, entry);
		const endOffset = dataOffset + entry.compressedBytes;
		if (endOffset > this.source.sizeBytes)
			throw new RangeError(`endOffset ${endOffset} of ${name} is outside the archive`);
		const inflatedChunks: Uint8Array[] = [];
		const inflater = new Inflate((chunk) => inflatedChunks.push(chunk));
		let sizeBytes = 0;
		for (let offset = dataOffset, isLastChunk = false; !isLastChunk; offset += CHUNK_BYTES) {
			isLastChunk = offset + CHUNK_BYTES >= endOffset;
			const bytes = await this.source.readRange(offset, Math.min(CHUNK_BYTES, endOffset - offset));
			if (entry.isCompressed) inflater.push(bytes, isLastChunk);
			const chunk = entry.isCompressed ? concatBytes(inflatedChunks.splice(0)) : bytes;
			sizeBytes += chunk.length;
			if (sizeBytes > entry.sizeBytes) break;
			await onChunk(chunk);
		}
		if (sizeBytes !== entry.sizeBytes)
			throw new Error(`sizeBytes ${sizeBytes} of ${name} differs from the directory's`);
	}

	private getEntry(name: string): ZipEntry {
		const entry = this.entriesByName.get(name);
		if (!entry) throw new Error(`The archive has no entry with name ${name}`);
		return entry;
	}
}
