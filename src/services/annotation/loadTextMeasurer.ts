import { PDFDocument } from "@cantoo/pdf-lib";
import type { MeasureText } from "@/domain/annotation/textLayout";
import { encodeVisibleText } from "@/pdf/content/encodeVisibleText";
import { embedInterFont } from "@/pdf/text/embedInterFont";
import type { AppServices } from "@/services/AppServices";

/** The result uses the PDF writer's own font metrics, and throws "pdfCharactersUnsupported" where that writer would. */
export async function loadTextMeasurer({ platform }: AppServices): Promise<MeasureText> {
	const font = await embedInterFont(await PDFDocument.create(), await platform.assets.readPdfFont());
	return (text) => encodeVisibleText(font, text).width;
}
