import { z } from "zod";
import { annotationSchema } from "./Annotation";

export const DRAFT_FORMAT_VERSION = 1;

const encryptedAnnotationsSchema = z.object({ salt: z.base64(), nonce: z.base64(), ciphertext: z.base64() });
export type EncryptedAnnotations = z.infer<typeof encryptedAnnotationsSchema>;

/** A document's unapplied annotations, which are encrypted if the document is password-protected. */
export const annotationDraftFileSchema = z.object({
	formatVersion: z.literal(DRAFT_FORMAT_VERSION),
	annotations: z.union([z.array(annotationSchema), encryptedAnnotationsSchema]),
});
export type AnnotationDraftFile = z.infer<typeof annotationDraftFileSchema>;
