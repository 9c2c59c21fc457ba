import { z } from "zod";
import { rectSchema } from "@/domain/geometry";

/** A field below this confidence is highlighted for review. */
const REVIEW_THRESHOLD = 0.6;

/** The recognizer reports no confidence, so each level stands for a kind of evidence. */
export const CONFIDENCE = {
	/** The user saved the value, or it comes from a QR code. */
	certain: 1,
	/** An independent check agrees, such as a check digit or the arithmetic. */
	verified: 0.95,
	/** A label or an unmistakable format identifies the value, and no check contradicts it. */
	likely: 0.75,
	/** A check failed, or only the position suggests the value. */
	uncertain: 0.45,
	missing: 0,
} as const;

export const extractionTypeSchema = z.enum(["invoice", "idcard", "bizcard"]);
export type ExtractionType = z.infer<typeof extractionTypeSchema>;

/** In the order of the form and of the exported columns. */
export const FIELD_NAMES = {
	invoice: [
		"taxCode",
		"date",
		"invoiceNumber",
		"amount",
		"vatAmount",
		"total",
		"currency",
		"series",
		"sellerName",
		"buyerTaxCode",
	],
	idcard: ["name", "idNumber", "dateOfBirth", "address"],
	bizcard: ["name", "company", "phone", "email", "website"],
} as const;
export type FieldName<Type extends ExtractionType = ExtractionType> = (typeof FIELD_NAMES)[Type][number];

/** box uses the coordinate space of the page's size. */
const pageRegionSchema = z.object({ pageIndex: z.int().nonnegative(), box: rectSchema });

const fieldSchema = z.object({
	/** Dates are dd/mm/yyyy and amounts are plain decimal numbers. Empty if the document has no such value. */
	value: z.string(),
	confidence: z.number().min(0).max(1),
	region: pageRegionSchema.nullable(),
});
export type Field = z.infer<typeof fieldSchema>;
export type FieldsOf<Type extends ExtractionType> = Record<FieldName<Type>, Field>;

export const extractionSchema = z.object({
	id: z.uuid(),
	documentId: z.uuid(),
	type: extractionTypeSchema,
	fields: z.partialRecord(z.enum(Object.values(FIELD_NAMES).flat()), fieldSchema),
	/** True if the document holds more invoices after the one that fields describe. */
	hasFurtherInvoices: z.boolean(),
	status: z.enum(["auto", "reviewed"]),
	updatedAt: z.iso.datetime(),
});
export type Extraction = z.infer<typeof extractionSchema>;
export type Fields = Extraction["fields"];
export type FieldValues = Partial<Record<FieldName, string>>;

/** The document should have this field, but it was not found. */
export const MISSING_FIELD: Field = { value: "", confidence: CONFIDENCE.missing, region: null };
/** Documents of this kind often do not print this field. */
export const OMITTED_FIELD: Field = { value: "", confidence: CONFIDENCE.likely, region: null };

export function needsReview(field: Field): boolean {
	return field.confidence < REVIEW_THRESHOLD;
}

export function getCheckConfidence(isCheckPassed: boolean): number {
	return isCheckPassed ? CONFIDENCE.verified : CONFIDENCE.uncertain;
}

export function getFieldValues(fields: Fields): FieldValues {
	return Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, field.value]));
}
