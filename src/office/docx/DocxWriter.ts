import { Document, type ISectionOptions, Packer } from "docx";
import type { Page } from "@/domain/document";
import type { IllustratedPage } from "@/domain/export/rotatePageUpright";
import type { Size } from "@/domain/geometry";
import type { LayoutOptions } from "@/domain/layout/LayoutElement";
import { DeferredImages, type PackageParts } from "@/office/DeferredImages";
import { type DocumentStyle, matchDocumentStyle } from "@/office/fonts/matchFonts";
import { createImageSection, createTextSection } from "./createSections";

/** Builds a Word document page by page. Import it dynamically: evaluating docx would slow start-up. */
export class DocxWriter {
	private readonly images = new DeferredImages();
	private readonly sections: ISectionOptions[] = [];
	private readonly style: DocumentStyle;

	/** pages determine the font and language. */
	constructor(pages: readonly Pick<Page, "ocrText" | "ocrBlocks">[]) {
		this.style = matchDocumentStyle(pages);
	}

	addTextPage(page: IllustratedPage, options: LayoutOptions): void {
		const pictures = page.pictures.map((picture) => ({
			...picture,
			jpegBytes: this.images.createPlaceholder(picture.jpegBytes),
		}));
		this.sections.push(createTextSection({ ...page, pictures }, this.style.family, options));
	}

	addImagePage(pageSize: Size, jpegBytes: Uint8Array): void {
		this.sections.push(createImageSection(pageSize, this.images.createPlaceholder(jpegBytes)));
	}

	async createParts(title: string): Promise<PackageParts> {
		const { family, languageTag } = this.style;
		const document = new Document({
			title,
			creator: "Trang",
			lastModifiedBy: "Trang",
			styles: {
				default: {
					document: { run: { font: family, language: languageTag ? { value: languageTag } : undefined } },
					heading1: { run: { bold: true }, paragraph: { outlineLevel: 0 } },
					heading2: { run: { bold: true }, paragraph: { outlineLevel: 1 } },
				},
			},
			sections: this.sections,
		});
		// The other output types need Buffer or a Blob built from bytes.
		return this.images.resolveParts(await Packer.pack(document, "uint8array"));
	}
}
