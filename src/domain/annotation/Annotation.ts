import { z } from "zod";
import { rectSchema } from "@/domain/geometry";
import { colorSchema, drawingSchema } from "./Drawing";

export const ANNOTATION_TOOLS = ["select", "sign", "text", "highlight", "note", "draw", "redact"] as const;
export type AnnotationTool = (typeof ANNOTATION_TOOLS)[number];

const placementSchema = z.object({
	id: z.uuid(),
	documentId: z.uuid(),
	/** The page's index. */
	page: z.int().nonnegative(),
	/** In display space. All geometry in payload is relative to it, so moving or resizing changes nothing else. */
	rect: rectSchema,
});
export type Placement = z.infer<typeof placementSchema>;

/** offsets has the start of each character and then the end of the line, at font size 1. */
const textLineSchema = z.object({ text: z.string(), offsets: z.array(z.number()) });
export type TextLine = z.infer<typeof textLineSchema>;

export const annotationSchema = z.discriminatedUnion("kind", [
	placementSchema.extend({
		kind: z.literal("highlight"),
		/** lineRects are normalized to the range 0 to 1 of rect. */
		payload: z.object({ color: colorSchema, lineRects: z.array(rectSchema) }),
	}),
	placementSchema.extend({ kind: z.literal("ink"), payload: drawingSchema }),
	placementSchema.extend({ kind: z.literal("note"), payload: z.object({ text: z.string() }) }),
	placementSchema.extend({ kind: z.literal("redact"), payload: z.null() }),
	placementSchema.extend({ kind: z.literal("signature"), payload: drawingSchema }),
	placementSchema.extend({
		kind: z.literal("text"),
		payload: z.object({ text: z.string(), color: colorSchema, lines: z.array(textLineSchema) }),
	}),
]);
export type Annotation = z.infer<typeof annotationSchema>;
export type AnnotationOf<Kind extends Annotation["kind"]> = Extract<Annotation, { kind: Kind }>;

export function recolorAnnotation<Mark extends AnnotationOf<"highlight" | "text">>(
	annotation: Mark,
	color: string,
): Mark {
	return { ...annotation, payload: { ...annotation.payload, color } };
}
