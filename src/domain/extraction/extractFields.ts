import { applyIdCardQr } from "./cards/applyIdCardQr";
import { parseBusinessCard } from "./cards/parseBusinessCard";
import { parseIdCard } from "./cards/parseIdCard";
import type { ExtractionType, Fields } from "./Extraction";
import { parseInvoice } from "./invoice/parseInvoice";
import { readRows, type SourcePage } from "./Row";

/** Reads every field of type from pages. qrText is the content of an ID card's QR code, if it was readable. */
export function extractFields(type: ExtractionType, pages: readonly SourcePage[], qrText = ""): Fields {
	const rows = readRows(pages);
	switch (type) {
		case "invoice":
			return parseInvoice(rows);
		case "idcard":
			return applyIdCardQr(parseIdCard(rows), qrText);
		case "bizcard":
			return parseBusinessCard(rows);
	}
}
