import { type PDFDocument, PDFName, PDFNull, PDFStream } from "@cantoo/pdf-lib";
import { concatBytes } from "@/lib/concatBytes";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import { getAnnotations, isWidget } from "./forms/fieldTree";
import { deleteEntries, getDictionary, getElements, setEntry } from "./objects/entries";
import { findDictionaries } from "./objects/findDictionaries";
import { applyFilters } from "./objects/streams";

/** XMP, and the private data of the application that last edited an object. */
const METADATA_KEYS = ["Metadata", "PieceInfo", "LastModified"];
/** A comment's author and dates. */
const COMMENT_KEYS = ["T", "M", "CreationDate"];
const JPEG_FILTER = PDFName.of("DCTDecode");
const JPEG_START_OF_SCAN = 0xda;
/** APP1 (Exif and XMP), APP13 (IPTC) and COM. */
const JPEG_METADATA_MARKERS = [0xe1, 0xed, 0xfe];

function removeJpegMetadata(jpeg: Uint8Array): Uint8Array {
	const keptSegments = [jpeg.subarray(0, 2)];
	let hasMetadata = false;
	let offset = 2;
	while (jpeg[offset] === 0xff && jpeg[offset + 1] !== JPEG_START_OF_SCAN && offset + 4 <= jpeg.length) {
		const endOffset = offset + 2 + jpeg[offset + 2] * 256 + jpeg[offset + 3];
		if (JPEG_METADATA_MARKERS.includes(jpeg[offset + 1])) hasMetadata = true;
		else keptSegments.push(jpeg.subarray(offset, endOffset));
		offset = endOffset;
	}
	return hasMetadata ? concatBytes([...keptSegments, jpeg.subarray(offset)]) : jpeg;
}

/** Some writers wrap a JPEG in further filters, such as ASCII85. The result has none of those. */
function removePhotoMetadata(stream: PDFStream): void {
	const { dict } = stream;
	const filters = getElements(dict, "Filter");
	if (dict.context.lookup(filters.at(-1)) !== JPEG_FILTER) return;
	stream.updateContents(removeJpegMetadata(applyFilters(stream, filters.slice(0, -1))));
	if (filters.length === 1) return;
	setEntry(dict, "Filter", JPEG_FILTER);
	setEntry(dict, "DecodeParms", getElements(dict, "DecodeParms")[filters.length - 1] ?? PDFNull);
}

/** Removes the document information, all XMP, comment authors and dates, attachment dates and the Exif data of photos. */
export async function removeMetadata(pdf: PDFDocument, signal?: AbortSignal): Promise<void> {
	const { context } = pdf;
	const yieldIfDue = createTimeSlicer(signal);
	context.trailerInfo.Info = undefined;
	for (const annotation of getAnnotations(pdf.getPages()))
		if (!isWidget(annotation)) deleteEntries(annotation, COMMENT_KEYS);
	for (const dictionary of findDictionaries(context)) {
		deleteEntries(dictionary, METADATA_KEYS);
		await yieldIfDue();
	}
	for (const [, object] of context.enumerateIndirectObjects()) {
		if (!(object instanceof PDFStream)) continue;
		deleteEntries(getDictionary(object.dict, "Params"), ["CreationDate", "ModDate"]);
		removePhotoMetadata(object);
		await yieldIfDue();
	}
}
