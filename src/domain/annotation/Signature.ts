import { z } from "zod";
import { drawingSchema } from "./Drawing";

export const MAX_SIGNATURE_NAME_LENGTH = 40;

export const signatureSchema = drawingSchema.extend({
	id: z.uuid(),
	name: z.string(),
	/** The signature pad's image, with a transparent background. Relative to the storage root. */
	pngPath: z.string(),
	createdAt: z.iso.datetime(),
});
export type Signature = z.infer<typeof signatureSchema>;
