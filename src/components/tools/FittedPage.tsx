import type { ReactNode } from "react";
import { View } from "react-native";
import { PageImage } from "@/components/documents/PageImage";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import type { Page } from "@/domain/document";
import { fitSize, type Rotation, rotateSize, type Size } from "@/domain/geometry";
import type { PageResolution } from "@/services/pdf/pageResolutions";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

type FittedPageProps = {
	page: Page;
	resolution: PageResolution;
	rotation?: Rotation;
	/** Returns absolutely positioned views. displaySize is the size of the page on the screen. */
	renderOverlay?: (displaySize: Size) => ReactNode;
};

/** Centres page in the remaining space, as large as fits. */
export function FittedPage({ page, resolution, rotation = 0, renderOverlay }: FittedPageProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const [bounds, handleLayout] = useLayoutSize();
	const displaySize = bounds && fitSize(page.size, rotateSize(bounds, rotation));
	return (
		<View onLayout={handleLayout} style={styles.bounds}>
			{displaySize && (
				<View style={[styles.paper, displaySize, { transform: [{ rotate: `${rotation}deg` }] }]}>
					<PageImage page={page} resolution={resolution} />
					{renderOverlay?.(displaySize)}
				</View>
			)}
		</View>
	);
}

const themedStyles = defineStyles(({ shadows }) => ({
	bounds: { flex: 1, alignItems: "center", justifyContent: "center" },
	paper: { position: "absolute", boxShadow: shadows.low },
}));
