import {
	PDFArray,
	PDFBool,
	type PDFContext,
	PDFDocument,
	PDFName,
	type PDFObject,
	PDFRawStream,
	type PDFRef,
	PDFStream,
} from "@cantoo/pdf-lib";
import type { Size } from "@/domain/geometry";
import type { JobContext } from "@/domain/job";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import { ObjectCopier } from "@/pdf/assembly/ObjectCopier";
import { deleteEntries, getEntry, getName, getNumber } from "@/pdf/objects/entries";
import { getStream } from "@/pdf/objects/streams";
import { savePdfToBytes } from "@/pdf/savePdf";
import type { CryptoProvider } from "@/platform/CryptoProvider";

/** Named after the quality of the result. An image keeps at most as many pixels as an A4 page has at dpi. */
const COMPRESSION_LEVELS = {
	high: { quality: 0.8, dpi: 200 },
	medium: { quality: 0.6, dpi: 140 },
	low: { quality: 0.4, dpi: 110 },
};

export type CompressionLevel = keyof typeof COMPRESSION_LEVELS;

type Jpeg = Size & { bytes: Uint8Array };

/** Has the contract of PdfReader.reencodeImage. */
type ReencodeImage = (
	imagePdf: Uint8Array,
	options: { maxSidePixels: number; quality: number },
	signal?: AbortSignal,
) => Promise<Jpeg>;

export type CompressionOptions = { crypto: CryptoProvider; level: CompressionLevel; reencodeImage: ReencodeImage };

const A4_AREA_SQUARE_INCHES = 8.27 * 11.69;
/** Smaller images are logos and codes, which JPEG would blur for a negligible gain. */
const MIN_IMAGE_BYTES = 16 * 1024;
/** A smaller gain is not worth another lossy generation. */
const MAX_SIZE_RATIO = 0.95;
/** A white JPEG has about 0.03 bytes per pixel, and a header. */
const MAX_BLANK_BYTES_PER_PIXEL = 0.035;
const MAX_JPEG_HEADER_BYTES = 4096;
const INK_COLOR_SPACES = ["/DeviceCMYK", "/Separation", "/DeviceN"];
/** These entries do not depend on the image's encoding or size, so they move to the new image unchanged. */
const COMPOSITING_KEYS = ["SMask", "Mask", "OC", "Interpolate", "StructParent"];

function getImageSize({ dict }: PDFStream): Size {
	return { width: getNumber(dict, "Width") ?? 0, height: getNumber(dict, "Height") ?? 0 };
}

/** Returns true for CMYK and spot colours. Viewers convert them to RGB differently, so a conversion looks faded in some. */
function usesInks(context: PDFContext, colorSpace: PDFObject | undefined): boolean {
	const value = context.lookup(colorSpace);
	if (value instanceof PDFArray)
		return value
			.asArray()
			.slice(0, 2)
			.some((element) => usesInks(context, element));
	return value instanceof PDFStream ? getNumber(value.dict, "N") === 4 : INK_COLOR_SPACES.includes(String(value));
}

function canReencode(image: PDFStream): boolean {
	const { dict } = image;
	const { width, height } = getImageSize(image);
	if (usesInks(dict.context, getEntry(dict, "ColorSpace"))) return false;
	const isBilevel = getNumber(dict, "BitsPerComponent") === 1 || getEntry(dict, "ImageMask") === PDFBool.True;
	// Colour keys and premultiplied colours need exact samples, and JPEG has no alpha channel.
	const needsExactSamples =
		getEntry(dict, "Mask") instanceof PDFArray ||
		getEntry(getStream(dict, "SMask")?.dict, "Matte") !== undefined ||
		(getNumber(dict, "SMaskInData") ?? 0) > 0;
	return width > 0 && height > 0 && image.getContentsSize() >= MIN_IMAGE_BYTES && !isBilevel && !needsExactSamples;
}

function findImages(pdf: PDFDocument): { ref: PDFRef; image: PDFStream }[] {
	const images = pdf.context
		.enumerateIndirectObjects()
		.flatMap(([ref, image]) =>
			image instanceof PDFStream && getName(image.dict, "Subtype") === "Image" ? [{ ref, image }] : [],
		);
	const masks = new Set(images.flatMap(({ image }) => [getStream(image.dict, "SMask"), getStream(image.dict, "Mask")]));
	return images.filter(({ image }) => !masks.has(image) && canReencode(image));
}

/** Returns a document whose one page is filled by image without its mask, at one point per pixel. */
async function createImagePdf(image: PDFStream, signal: AbortSignal | undefined): Promise<PDFDocument> {
	const pdf = await PDFDocument.create({ updateMetadata: false });
	const opaqueImage = PDFRawStream.of(image.dict.clone(), image.getContents());
	deleteEntries(opaqueImage.dict, [...COMPOSITING_KEYS, "Metadata"]);
	const copier = new ObjectCopier(image.dict.context, pdf.context);
	const { width, height } = getImageSize(image);
	const { node } = pdf.addPage([width, height]);
	const imageKey = node.newXObject("Image", copier.copyIndirectObject(opaqueImage));
	node.addContentStream(pdf.context.register(pdf.context.stream(`${width} 0 0 ${height} 0 0 cm ${imageKey} Do`)));
	await copier.copyPendingObjects(createTimeSlicer(signal));
	return pdf;
}

/** Returns null if the result is blank, which is how PDFium renders an image that it cannot decode. */
async function encodeJpeg(
	image: PDFStream,
	{ crypto, level, reencodeImage }: CompressionOptions,
	signal: AbortSignal | undefined,
): Promise<Jpeg | null> {
	const { quality, dpi } = COMPRESSION_LEVELS[level];
	const { width, height } = getImageSize(image);
	const scale = Math.min(dpi * Math.sqrt(A4_AREA_SQUARE_INCHES / (width * height)), 1);
	const maxSidePixels = Math.round(scale * Math.max(width, height));
	const imagePdf = await createImagePdf(image, signal);
	async function renderImagePdf(): Promise<Jpeg> {
		return reencodeImage(await savePdfToBytes(imagePdf, { crypto }, signal), { maxSidePixels, quality }, signal);
	}

	const jpeg = await renderImagePdf();
	if (jpeg.bytes.length > MAX_JPEG_HEADER_BYTES + MAX_BLANK_BYTES_PER_PIXEL * jpeg.width * jpeg.height) return jpeg;
	deleteEntries(imagePdf.getPage(0).node, ["Contents"]);
	const blankJpeg = await renderImagePdf();
	return jpeg.bytes.every((byte, index) => byte === blankJpeg.bytes[index]) ? null : jpeg;
}

/** Replaces each colour or greyscale image with a JPEG, if that is smaller. Reports progress in images. */
export async function compressImages(
	pdf: PDFDocument,
	options: CompressionOptions,
	context?: JobContext,
): Promise<void> {
	const images = findImages(pdf);
	for (const [index, { ref, image }] of images.entries()) {
		const jpeg = await encodeJpeg(image, options, context?.signal);
		context?.reportProgress(index + 1, images.length);
		if (!jpeg || jpeg.bytes.length > MAX_SIZE_RATIO * image.getContentsSize()) continue;
		const compressedImage = pdf.context.stream(jpeg.bytes, {
			...Object.fromEntries(COMPOSITING_KEYS.map((key) => [key, image.dict.get(PDFName.of(key))])),
			Type: "XObject",
			Subtype: "Image",
			Width: jpeg.width,
			Height: jpeg.height,
			ColorSpace: "DeviceRGB",
			BitsPerComponent: 8,
			Filter: "DCTDecode",
		});
		pdf.context.assign(ref, compressedImage);
	}
}
