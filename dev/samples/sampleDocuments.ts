import type { CaptureMode } from "@/domain/document";
import type { Corners, Size } from "@/domain/geometry";
import type { OcrBlock } from "@/domain/ocr";

export type SampleDocument = {
	title: string;
	scanMode: CaptureMode;
	ageDays: number;
	/** Each is both a file name in dev/samples/pages and a key of PHOTO_SCENES. */
	pageNames: string[];
};

/** The content of dev/public/pages/<pageName>.json. size and ocrBlocks are in PDF points. */
export type SamplePageData = { size: Size; ocrBlocks: OcrBlock[]; photoSize: Size; corners: Corners };

export const SAMPLE_DOCUMENTS = {
	invoice: { title: "Hóa đơn Sao Mai", scanMode: "invoice", ageDays: 0, pageNames: ["invoice"] },
	"invoice-2": { title: "Hóa đơn Tre Xanh", scanMode: "invoice", ageDays: 1, pageNames: ["invoice-2"] },
	contract: { title: "Hợp đồng dịch vụ", scanMode: "document", ageDays: 4, pageNames: ["contract-1", "contract-2"] },
	textbook: {
		title: "Giáo trình Kinh tế học",
		scanMode: "book",
		ageDays: 12,
		pageNames: ["textbook-1", "textbook-2", "textbook-3"],
	},
	table: { title: "Bảng chi phí quý 4", scanMode: "table", ageDays: 26, pageNames: ["table"] },
	"business-card": { title: "Danh thiếp Trần Thu Hà", scanMode: "card", ageDays: 45, pageNames: ["business-card"] },
	"id-card": { title: "Căn cước mẫu", scanMode: "card", ageDays: 70, pageNames: ["id-card-front", "id-card-back"] },
	letter: { title: "Letter from Lam Giang", scanMode: "document", ageDays: 110, pageNames: ["letter"] },
} satisfies Record<string, SampleDocument>;

export type SampleName = keyof typeof SAMPLE_DOCUMENTS;
