import {
	PDFBool,
	PDFDict,
	type PDFDocument,
	PDFDropdown,
	type PDFField,
	PDFHexString,
	PDFOptionList,
	PDFSignature,
	PDFStream,
	PDFTextField,
} from "@cantoo/pdf-lib";
import type { YieldIfDue } from "@/lib/createTimeSlicer";
import { encodeVisibleText } from "@/pdf/content/encodeVisibleText";
import { deleteEntries, getDictionary, getEntry, setEntry } from "@/pdf/objects/entries";
import { collectTreeNodes } from "@/pdf/objects/nameTrees";
import { embedInterFont } from "@/pdf/text/embedInterFont";
import { getRootFields, inheritFormDefaults } from "./fieldTree";
import { fitFieldText, getWidgetSize, setFieldFontSize } from "./fitFieldText";

/** One line of 12-point text with its padding. */
const MIN_UNCLIPPED_HEIGHT_POINTS = 18;

function getDisplayedText(field: PDFField): string {
	if (field instanceof PDFTextField) return field.acroField.getValue()?.decodeText() ?? "";
	if (field instanceof PDFDropdown) return field.getSelected().join("");
	return field instanceof PDFOptionList ? field.getOptions().join("\n") : "";
}

/** A viewer shows the label of the selected option, but pdf-lib draws its export value. */
function replaceValueWithLabel(field: PDFDropdown): void {
	const option = field.acroField.getOptions().find(({ value }) => value.decodeText() === field.getSelected()[0]);
	if (option) setEntry(field.acroField.dict, "V", option.display);
}

/** pdf-lib rejects rich text and an overfull comb, and clips a line that is taller than its box. */
function prepareTextField(field: PDFTextField): void {
	// pdf-lib would draw a combining mark as a character of its own.
	const text = getDisplayedText(field).normalize("NFC");
	field.acroField.setValue(PDFHexString.fromText(text));
	field.disableRichFormatting();
	if (text.length > (field.getMaxLength() ?? 0)) field.disableCombing();
	const widgets = field.acroField.getWidgets();
	if (widgets.every((widget) => getWidgetSize(widget).height >= MIN_UNCLIPPED_HEIGHT_POINTS)) return;
	field.disableMultiline();
	setFieldFontSize(field, 0);
}

/** LaTeX names a check box's states without giving a stream for any. */
function hasAppearance(widget: PDFDict): boolean {
	const appearance = getEntry(getDictionary(widget, "AP"), "N");
	const states = appearance instanceof PDFDict ? appearance.values() : [appearance];
	return states.some((state) => widget.context.lookup(state) instanceof PDFStream);
}

function needsNewAppearance(field: PDFField, areAppearancesStale: boolean): boolean {
	// pdf-lib would draw a password in plain text.
	if (field instanceof PDFSignature || (field instanceof PDFTextField && field.isPassword())) return false;
	if (areAppearancesStale && getDisplayedText(field) !== "") return true;
	return field.acroField.getWidgets().some((widget) => !hasAppearance(widget.dict));
}

/** Draws the fields whose appearance the PDF leaves to the viewer, and removes the form's XFA version. */
export async function updateFieldAppearances(
	pdf: PDFDocument,
	fontBytes: Uint8Array,
	yieldIfDue: YieldIfDue,
): Promise<void> {
	// pdf-lib sees only the fields that the form lists, and throws on one without a type.
	const rootFields = getRootFields(pdf).filter((root) =>
		[...collectTreeNodes([root])].some((node) => getEntry(node, "FT")),
	);
	if (rootFields.length === 0) return;
	const form = pdf.catalog.getOrCreateAcroForm().dict;
	setEntry(
		form,
		"Fields",
		rootFields.map((field) => pdf.context.register(field)),
	);
	deleteEntries(form, ["XFA"]);
	inheritFormDefaults(rootFields, (key) => getEntry(form, key));
	const areAppearancesStale = getEntry(form, "NeedAppearances") === PDFBool.True;
	const allFields = pdf.getForm().getFields();
	const fields = allFields.filter((field) => needsNewAppearance(field, areAppearancesStale));
	if (fields.length === 0) return;
	const font = await embedInterFont(pdf, fontBytes);
	for (const field of fields) {
		await yieldIfDue();
		if (field instanceof PDFDropdown) replaceValueWithLabel(field);
		// This throws for a character that pdf-lib would draw as a blank.
		encodeVisibleText(font, getDisplayedText(field).replace(/\s/g, ""));
		if (field instanceof PDFTextField) prepareTextField(field);
		fitFieldText(field, getDisplayedText(field), font.pdfFont);
		field.defaultUpdateAppearances(font.pdfFont);
	}
}
