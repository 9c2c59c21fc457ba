import { randomUUID } from "node:crypto";
import type { Extraction, FieldValues } from "@/domain/extraction/Extraction";

export function createExtraction(values: FieldValues, overrides: Partial<Extraction> = {}): Extraction {
	return {
		id: randomUUID(),
		documentId: randomUUID(),
		type: "invoice",
		fields: Object.fromEntries(
			Object.entries(values).map(([name, value]) => [name, { value, confidence: 1, region: null }]),
		),
		hasFurtherInvoices: false,
		status: "reviewed",
		updatedAt: "2026-01-05T00:00:00.000Z",
		...overrides,
	};
}
