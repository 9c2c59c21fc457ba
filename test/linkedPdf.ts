import { formatStream, formatTextContent, HELVETICA_RESOURCE, writeRawPdf } from "./pdfDocuments";

const FORM_ENTRIES = "/Subtype /Form /BBox [0 0 400 200] /Resources 9 0 R";
const WIDGET_ENTRIES = "/Subtype /Widget /Rect [200 10 390 40]";
const LINK_ENTRIES = "/Subtype /Link /Rect [0 0 50 50]";

/**
 * Three pages, "First", "secretContent" and "Third", with shared resources, links, an outline, a form and tags.
 * Every word that starts with "secret" belongs only to the second page.
 */
export const LINKED_PDF = writeRawPdf({
	1: `<</Type /Catalog /Pages 2 0 R /Outlines 20 0 R /StructTreeRoot 40 0 R /Metadata 52 0 R
		/AcroForm <</Fields [30 0 R 31 0 R 33 0 R] /DA (/F1 12 Tf) /DR 9 0 R /XFA 51 0 R>>
		/OCProperties <</OCGs [60 0 R 61 0 R] /D <</OFF [60 0 R] /Order [60 0 R 61 0 R]>>>>
		/Names <</Dests <</Names [(end) [5 0 R /Fit] (secretDestination) [4 0 R /Fit]]>>
			/EmbeddedFiles <</Names [(data) <</F (data.xml) /EF <</F 50 0 R>>>>]>>>>>>`,
	2: "<</Type /Pages /Kids [3 0 R 4 0 R 5 0 R] /Count 3 /MediaBox [0 0 400 200] /Resources 9 0 R>>",
	3: "<</Type /Page /Parent 2 0 R /Contents 6 0 R /Annots [12 0 R 13 0 R 30 0 R 34 0 R]>>",
	4: "<</Type /Page /Parent 2 0 R /Contents 7 0 R /Annots [14 0 R 32 0 R 35 0 R] /Thumb 15 0 R>>",
	5: "<</Type /Page /Parent 2 0 R /Contents 8 0 R>>",
	6: formatStream("/Header Do"),
	7: formatStream("/Body Do /OC /Notes BDC EMC"),
	8: formatStream(`${formatTextContent("Third")} /OC /Draft BDC 0 0 10 10 re f EMC`),
	9: `<<${HELVETICA_RESOURCE} /XObject <</Header 10 0 R /Body 11 0 R>> /Properties <</Draft 60 0 R /Notes 61 0 R>>>>`,
	10: formatStream(formatTextContent("First"), FORM_ENTRIES),
	11: formatStream(formatTextContent("secretContent"), FORM_ENTRIES),
	12: `<<${LINK_ENTRIES} /A <</S /GoTo /D (end)>>>>`,
	13: `<<${LINK_ENTRIES} /Dest [4 0 R /Fit]>>`,
	14: "<</Subtype /Text /Rect [0 0 20 20] /Contents (secretNote) /P 4 0 R>>",
	15: formatStream("secretThumbnail"),
	20: "<</First 21 0 R /Last 22 0 R>>",
	21: "<</Title (Opening) /Parent 20 0 R /Next 22 0 R /Dest [3 0 R /Fit]>>",
	22: "<</Title (secretHeading) /Parent 20 0 R /Prev 21 0 R /First 23 0 R /Last 23 0 R /Dest [4 0 R /Fit]>>",
	23: "<</Title (Closing) /Parent 22 0 R /Dest (end)>>",
	30: `<<${WIDGET_ENTRIES} /FT /Tx /T (name) /P 3 0 R /DR 9 0 R>>`,
	31: "<</FT /Tx /T (salary) /V (secretValue) /Kids [32 0 R]>>",
	32: `<<${WIDGET_ENTRIES} /Parent 31 0 R /P 4 0 R /F 2>>`,
	33: "<</FT /Tx /T (initials) /Kids [34 0 R 35 0 R]>>",
	34: `<<${WIDGET_ENTRIES} /Parent 33 0 R /P 3 0 R /A <</S /Hide /T 14 0 R>>>>`,
	35: `<<${WIDGET_ENTRIES} /Parent 33 0 R /P 4 0 R /TU (secretTooltip)>>`,
	40: "<</Type /StructTreeRoot /K [<</S /Figure /Pg 4 0 R /Alt (secretDescription) /K 0>>]>>",
	50: formatStream("secretAttachment"),
	51: formatStream("secretXfa"),
	52: formatStream("secretXmpThumbnail", "/Type /Metadata"),
	60: "<</Type /OCG /Name (Draft)>>",
	61: "<</Type /OCG /Name (secretLayer)>>",
});
