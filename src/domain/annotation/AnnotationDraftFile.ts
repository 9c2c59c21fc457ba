import { z } from "zod";
import { annotationSchema } from "./Annotation";

const encryptedAnnotationsSchema = z.object({ nonce: z.base64(), ciphertext: z.base64() });
export type EncryptedAnnotations = z.infer<typeof encryptedAnnotationsSchema>;

/**
 * A document's unapplied annotations. Those of a protected PDF are encrypted: in version 2 under its file key, and in
 * version 1 under a key from salt and one of its passwords.
 */
export const annotationDraftFileSchema = z.discriminatedUnion("formatVersion", [
	z.object({
		formatVersion: z.literal(1),
		annotations: z.union([z.array(annotationSchema), encryptedAnnotationsSchema.extend({ salt: z.base64() })]),
	}),
	z.object({ formatVersion: z.literal(2), annotations: encryptedAnnotationsSchema }),
]);
export type AnnotationDraftFile = z.infer<typeof annotationDraftFileSchema>;
