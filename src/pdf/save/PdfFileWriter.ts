import { typedArrayFor } from "@cantoo/pdf-lib";
import { zlibSync } from "fflate";
import { getAesCiphertextLength } from "@/pdf/security/ciphers";
import type { Encryption } from "@/pdf/security/createEncryption";
import type { ChunkWriter } from "./ChunkWriter";

/** Compressing this much takes about one time slice without a JIT. */
const OBJECT_STREAM_BYTES = 32 * 1024;
const CROSS_REFERENCE_FIELD_WIDTHS = "[1 4 2]";
const CROSS_REFERENCE_ENTRY_BYTES = 7;

/** With an index, position is the number of an object stream. Without one, it is a file offset. */
type ObjectLocation = { position: number; index?: number };

/** Writes serialized objects and their cross-reference. */
export class PdfFileWriter {
	/** Indexed by object number minus 1. */
	private readonly locations: ObjectLocation[] = [];
	private pendingMembers: { objectNumber: number; offset: number }[] = [];
	private pendingText = "";

	constructor(
		private readonly output: ChunkWriter,
		private readonly encryption: Encryption | null,
		private readonly allocateObjectNumber: () => number,
	) {}

	async writeObject(objectNumber: number, text: string): Promise<void> {
		this.locations[objectNumber - 1] = { position: this.output.byteCount };
		await this.output.writeData(`${objectNumber} 0 obj\n${text}\nendobj\n`);
	}

	/** The strings in text must not be encrypted, because its object stream is encrypted as a whole. */
	async writeCompressedObject(objectNumber: number, text: string): Promise<void> {
		this.pendingMembers.push({ objectNumber, offset: this.pendingText.length });
		this.pendingText += `${text}\n`;
		if (this.pendingText.length >= OBJECT_STREAM_BYTES) await this.flushObjectStream();
	}

	/** entries is the content of the stream's dictionary, without /Length. */
	async writeStream(
		objectNumber: number,
		entries: string,
		bytes: Uint8Array,
		encryption = this.encryption,
	): Promise<void> {
		this.locations[objectNumber - 1] = { position: this.output.byteCount };
		const length = encryption ? getAesCiphertextLength(bytes.length) : bytes.length;
		await this.output.writeData(`${objectNumber} 0 obj\n<<${entries}/Length ${length}>>\nstream\n`);
		for (const chunk of encryption?.encryptBytes(bytes) ?? [bytes]) await this.output.writeData(chunk);
		await this.output.writeData("\nendstream\nendobj\n");
	}

	/** Ends a file that has no compressed object. */
	async writeCrossReferenceTable(trailerEntries: string): Promise<void> {
		const startOffset = this.output.byteCount;
		const size = this.locations.length + 1;
		const rows = this.locations.map(({ position }) => `${String(position).padStart(10, "0")} 00000 n \n`);
		await this.output.writeData(`xref\n0 ${size}\n0000000000 65535 f \n${rows.join("")}`);
		await this.output.writeData(`trailer\n<<${trailerEntries}/Size ${size}>>\n`);
		await this.endFile(startOffset);
	}

	async writeCrossReferenceStream(trailerEntries: string): Promise<void> {
		await this.flushObjectStream();
		const startOffset = this.output.byteCount;
		const objectNumber = this.allocateObjectNumber();
		this.locations[objectNumber - 1] = { position: startOffset };
		const size = this.locations.length + 1;
		const rows = new DataView(new ArrayBuffer(size * CROSS_REFERENCE_ENTRY_BYTES));
		this.locations.forEach(({ position, index }, locationIndex) => {
			const rowOffset = (locationIndex + 1) * CROSS_REFERENCE_ENTRY_BYTES;
			rows.setUint8(rowOffset, index === undefined ? 1 : 2);
			rows.setUint32(rowOffset + 1, position);
			rows.setUint16(rowOffset + 5, index ?? 0);
		});
		const entries = `/Type /XRef${trailerEntries}/Size ${size}/W ${CROSS_REFERENCE_FIELD_WIDTHS}/Filter /FlateDecode`;
		await this.writeStream(objectNumber, entries, zlibSync(new Uint8Array(rows.buffer), { level: 1 }), null);
		await this.endFile(startOffset);
	}

	private async flushObjectStream(): Promise<void> {
		const { pendingMembers: members, pendingText: text } = this;
		if (members.length === 0) return;
		this.pendingMembers = [];
		this.pendingText = "";
		const streamNumber = this.allocateObjectNumber();
		for (const [index, { objectNumber }] of members.entries()) {
			this.locations[objectNumber - 1] = { position: streamNumber, index };
		}
		const header = members.map(({ objectNumber, offset }) => `${objectNumber} ${offset} `).join("");
		const entries = `/Type /ObjStm/N ${members.length}/First ${header.length}/Filter /FlateDecode`;
		await this.writeStream(streamNumber, entries, zlibSync(typedArrayFor(header + text), { level: 3 }));
	}

	private async endFile(crossReferenceOffset: number): Promise<void> {
		await this.output.writeData(`startxref\n${crossReferenceOffset}\n%%EOF\n`);
		await this.output.flushChunk();
	}
}
