import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import type { Drawing, Pen } from "@/domain/annotation/Drawing";

export function InkPath({ svgPath, pen }: { svgPath: string; pen: Pen }): ReactNode {
	return (
		<Path
			d={svgPath}
			fill="none"
			stroke={pen.color}
			strokeWidth={pen.strokeWidth}
			strokeLinecap="round"
			strokeLinejoin="round"
		/>
	);
}

/** Centres drawing in its parent, as large as fits. */
export function DrawingPreview({ drawing }: { drawing: Drawing }): ReactNode {
	return (
		<Svg width="100%" height="100%" viewBox={`0 0 ${drawing.pathSize.width} ${drawing.pathSize.height}`}>
			<InkPath svgPath={drawing.svgPath} pen={drawing} />
		</Svg>
	);
}
