import { strFromU8 } from "fflate";

// fflate reads a central directory only from a whole archive in memory. The field offsets are those of PKWARE's APPNOTE.
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, byteCount: 56 };
const CENTRAL_HEADER = { signature: 0x02014b50, byteCount: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field with this value is stored in the ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const MAX_DIRECTORY_BYTES = 100_000_000;

export type ZipSource = { sizeBytes: number; readRange(offset: number, byteCount: number): Promise<Uint8Array> };

export type ZipEntry = {
	name: string;
	isCompressed: boolean;
	/** Signed, as the crc-32 package returns it. */
	crc32: number;
	sizeBytes: number;
	compressedBytes: number;
	headerOffset: number;
};

async function readView(source: ZipSource, offset: number, byteCount: number): Promise<DataView> {
	if (offset < 0 || offset + byteCount > source.sizeBytes) {
		throw new RangeError(`offset ${offset} and byteCount ${byteCount} are outside sizeBytes ${source.sizeBytes}`);
	}
	const bytes = await source.readRange(offset, byteCount);
	return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function assertSignature(view: DataView, offset: number, { signature }: { signature: number }): void {
	if (view.getUint32(offset, true) !== signature) throw new Error(`Expected zip signature 0x${signature.toString(16)}`);
}

async function readRecord(source: ZipSource, offset: number, record: typeof END_RECORD): Promise<DataView> {
	const view = await readView(source, offset, record.byteCount);
	assertSignature(view, 0, record);
	return view;
}

function getUint64(view: DataView, offset: number): number {
	return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function locateDirectory(source: ZipSource): Promise<{ offset: number; byteCount: number }> {
	const endOffset = source.sizeBytes - END_RECORD.byteCount;
	const endRecord = await readRecord(source, endOffset, END_RECORD);
	const locator = await readView(source, endOffset - ZIP64_LOCATOR.byteCount, ZIP64_LOCATOR.byteCount);
	if (locator.getUint32(0, true) !== ZIP64_LOCATOR.signature) {
		return { byteCount: endRecord.getUint32(12, true), offset: endRecord.getUint32(16, true) };
	}
	const zip64Record = await readRecord(source, getUint64(locator, 8), ZIP64_END_RECORD);
	return { byteCount: getUint64(zip64Record, 40), offset: getUint64(zip64Record, 48) };
}

/** Replaces each field of entry that equals ZIP64_MARKER. The extra fields lie between startOffset and endOffset. */
function applyZip64Field(entry: ZipEntry, view: DataView, startOffset: number, endOffset: number): void {
	const fieldNames = (["sizeBytes", "compressedBytes", "headerOffset"] as const).filter(
		(name) => entry[name] === ZIP64_MARKER,
	);
	for (let offset = startOffset; offset < endOffset; offset += 4 + view.getUint16(offset + 2, true)) {
		if (view.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) continue;
		for (const [index, name] of fieldNames.entries()) entry[name] = getUint64(view, offset + 4 + index * 8);
	}
}

/** Reads the central directory of an archive without a trailing comment. Rejects if it is malformed. */
export async function readZipEntries(source: ZipSource): Promise<ZipEntry[]> {
	const { offset: directoryOffset, byteCount } = await locateDirectory(source);
	if (byteCount > MAX_DIRECTORY_BYTES) throw new RangeError(`byteCount ${byteCount} exceeds MAX_DIRECTORY_BYTES`);
	const view = await readView(source, directoryOffset, byteCount);
	const entries: ZipEntry[] = [];
	for (let offset = 0; offset < byteCount;) {
		assertSignature(view, offset, CENTRAL_HEADER);
		const nameOffset = offset + CENTRAL_HEADER.byteCount;
		const extraOffset = nameOffset + view.getUint16(offset + 28, true);
		const commentOffset = extraOffset + view.getUint16(offset + 30, true);
		const entry = {
			name: strFromU8(new Uint8Array(view.buffer, view.byteOffset + nameOffset, extraOffset - nameOffset)),
			isCompressed: view.getUint16(offset + 10, true) !== 0,
			crc32: view.getInt32(offset + 16, true),
			compressedBytes: view.getUint32(offset + 20, true),
			sizeBytes: view.getUint32(offset + 24, true),
			headerOffset: view.getUint32(offset + 42, true),
		};
		applyZip64Field(entry, view, extraOffset, commentOffset);
		entries.push(entry);
		offset = commentOffset + view.getUint16(offset + 32, true);
	}
	return entries;
}

export async function readDataOffset(source: ZipSource, { headerOffset }: ZipEntry): Promise<number> {
	const header = await readRecord(source, headerOffset, LOCAL_HEADER);
	return headerOffset + LOCAL_HEADER.byteCount + header.getUint16(26, true) + header.getUint16(28, true);
}
