import { strFromU8 } from "fflate";
import PptxGenJS from "pptxgenjs";
import type { Page } from "@/domain/document";
import { fitSize, type Rect, type Size, scaleRect } from "@/domain/geometry";
import { type Matrix, transformRect } from "@/domain/matrices";
import type { OcrBlock } from "@/domain/ocr";
import { POINTS_PER_INCH } from "@/domain/scan/paperSizes";
import { clampNumber } from "@/lib/math";
import { findMaximum } from "@/lib/sequences";
import { DeferredImages, type PackageParts } from "@/office/DeferredImages";
import { type DocumentStyle, matchDocumentStyle } from "@/office/fonts/matchFonts";
import { layOutTextBoxes, type TextBox } from "./layOutTextBoxes";

/** PowerPoint's limits: 1 to 56 inches, and 1 point. */
const MIN_SLIDE_SIDE_POINTS = 72;
const MAX_SLIDE_SIDE_POINTS = 4032;
const MIN_FONT_SIZE = 1;
const LINE_HEIGHT_EM = 1.2;
/** pptxgenjs writes these unchanged, and XML forbids them. */
const ILLEGAL_CHARACTERS = /[\p{Cc}\p{Cs}\ufffe\uffff]/gu;

type SlideContent = {
	pageSize: Size;
	/** A JPEG of the page without the text of textBoxes. */
	jpegBytes: Uint8Array;
	textBoxes: readonly TextBox[];
	/** RRGGBB for each of textBoxes. */
	textColors: readonly string[];
};

/** A presentation has one slide size, so it takes the most frequent page size. */
function chooseSlideSize(sizes: readonly Size[]): Size {
	const { width, height } = findMaximum(
		sizes,
		(size) => sizes.filter((other) => other.width === size.width && other.height === size.height).length,
	);
	const clampSide = (points: number): number => clampNumber(points, MIN_SLIDE_SIDE_POINTS, MAX_SLIDE_SIDE_POINTS);
	return { width: clampSide(width), height: clampSide(height) };
}

/** Returns the frame before its rotation, which PowerPoint applies about the centre. */
function getTextFrame({ center, width, font }: TextBox): Rect {
	const height = LINE_HEIGHT_EM * font.size;
	return { x: center.x - width / 2, y: center.y - height / 2, w: width, h: height };
}

/** Builds a presentation slide by slide. Import it dynamically: evaluating pptxgenjs would slow start-up. */
export class PptxWriter {
	private readonly images = new DeferredImages();
	private readonly presentation = new PptxGenJS();
	private readonly slideSize: Size;
	private readonly style: DocumentStyle;

	/** pages determine the slide size, font and language. */
	constructor(pages: readonly Pick<Page, "size" | "ocrText" | "ocrBlocks">[]) {
		this.style = matchDocumentStyle(pages);
		this.slideSize = chooseSlideSize(pages.map((page) => page.size));
		const { width, height } = this.slideSize;
		this.presentation.defineLayout({ name: "page", width: width / POINTS_PER_INCH, height: height / POINTS_PER_INCH });
		this.presentation.layout = "page";
		this.presentation.theme = { headFontFace: this.style.family, bodyFontFace: this.style.family };
	}

	layOutText(blocks: readonly OcrBlock[]): TextBox[] {
		return layOutTextBoxes(blocks, this.style.family);
	}

	/** A page of another size is scaled to fit the slide and centred. */
	addSlide({ pageSize, jpegBytes, textBoxes, textColors }: SlideContent): void {
		const { width, height } = fitSize(pageSize, this.slideSize);
		const scale = width / pageSize.width;
		const pageToSlide: Matrix = [
			scale,
			0,
			0,
			scale,
			(this.slideSize.width - width) / 2,
			(this.slideSize.height - height) / 2,
		];
		const convertToInches = (rect: Rect): Rect => scaleRect(transformRect(rect, pageToSlide), 1 / POINTS_PER_INCH);

		const slide = this.presentation.addSlide();
		slide.addImage({
			data: `image/jpeg;base64,${btoa(strFromU8(this.images.createPlaceholder(jpegBytes)))}`,
			...convertToInches({ x: 0, y: 0, w: pageSize.width, h: pageSize.height }),
		});
		textBoxes.forEach((textBox, index) => {
			slide.addText(textBox.text.replace(ILLEGAL_CHARACTERS, ""), {
				...convertToInches(getTextFrame(textBox)),
				rotate: textBox.rotation,
				fontSize: Math.max(scale * textBox.font.size, MIN_FONT_SIZE),
				bold: textBox.font.isBold,
				charSpacing: scale * textBox.letterSpacing,
				color: textColors[index],
				lang: this.style.languageTag,
				margin: 0,
				valign: "middle",
				wrap: false,
			});
		});
	}

	async createParts(title: string): Promise<PackageParts> {
		Object.assign(this.presentation, {
			title: title.replace(ILLEGAL_CHARACTERS, ""),
			subject: "",
			author: "Trang",
			company: "",
		});
		// The other output types need Buffer or a Blob built from bytes.
		return this.images.resolveParts((await this.presentation.write({ outputType: "uint8array" })) as Uint8Array);
	}
}
