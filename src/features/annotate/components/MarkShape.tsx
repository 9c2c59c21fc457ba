import type { ReactNode } from "react";
import { G, Path, Text } from "react-native-svg";
import { InkPath } from "@/components/signatures/InkPath";
import type { Annotation, AnnotationOf } from "@/domain/annotation/Annotation";
import { getContentMatrix, getHighlightRects } from "@/domain/annotation/markGeometry";
import { NOTE_ICON, REDACTION_COLOR } from "@/domain/annotation/markStyles";
import { layOutTextLines } from "@/domain/annotation/textLayout";
import type { Rect, Size } from "@/domain/geometry";
import { createRectsPath } from "@/domain/rects";
import { TEXT_STYLES } from "@/theme/typography";

/** Keeps text legible before Android 10, which has no blend modes. */
const HIGHLIGHT_OPACITY = 0.7;
/** Lets the user check what a box covers before applying it. */
const REDACTION_OPACITY = 0.78;

function createTransform(rect: Rect, contentSize: Size): string {
	return `matrix(${getContentMatrix(rect, contentSize).join(" ")})`;
}

/** Positions every character, because the PDF's text has no kerning. SVG collapses spaces, so they are omitted. */
function TextShape({ annotation }: { annotation: AnnotationOf<"text"> }): ReactNode {
	return layOutTextLines(annotation).map(({ text, fontSize, baselineY, characterXs }) => (
		<Text
			key={baselineY}
			x={[...text].flatMap((character, index) => (character === " " ? [] : [characterXs[index]])).join(" ") || 0}
			y={baselineY}
			fill={annotation.payload.color}
			fontFamily={TEXT_STYLES.body.fontFamily}
			fontSize={fontSize}
			kerning={0}
		>
			{text.replaceAll(" ", "")}
		</Text>
	));
}

function NoteShape({ rect }: { rect: Rect }): ReactNode {
	const { sideLength, bubblePath, linesPath, fillColor, strokeColor, strokeWidth } = NOTE_ICON;
	return (
		<G transform={createTransform(rect, { width: sideLength, height: sideLength })}>
			<Path d={bubblePath} fill={fillColor} />
			<InkPath svgPath={bubblePath + linesPath} pen={{ color: strokeColor, strokeWidth }} />
		</G>
	);
}

/** Draws annotation in an Svg whose viewBox is the page's display space. */
export function MarkShape({ annotation }: { annotation: Annotation }): ReactNode {
	switch (annotation.kind) {
		case "highlight":
			return (
				<Path
					d={createRectsPath(getHighlightRects(annotation))}
					fill={annotation.payload.color}
					fillOpacity={HIGHLIGHT_OPACITY}
				/>
			);
		case "redact":
			return <Path d={createRectsPath([annotation.rect])} fill={REDACTION_COLOR} fillOpacity={REDACTION_OPACITY} />;
		case "note":
			return <NoteShape rect={annotation.rect} />;
		case "text":
			return <TextShape annotation={annotation} />;
		case "ink":
		case "signature":
			return (
				<G transform={createTransform(annotation.rect, annotation.payload.pathSize)}>
					<InkPath svgPath={annotation.payload.svgPath} pen={annotation.payload} />
				</G>
			);
	}
}
