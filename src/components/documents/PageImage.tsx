import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Page } from "@/domain/document";
import { PAPER_COLOR } from "@/theme/colors";
import { StoredImage } from "./StoredImage";

type PageImageProps = { page: Page; resolution: "thumbnail" | "full" };

/** Draws a page of any document. It fills its parent, which must have the aspect ratio of page.size. */
export function PageImage({ page, resolution }: PageImageProps): ReactNode {
	const path = resolution === "thumbnail" ? page.thumbnailPath : page.imagePath;
	// A bitmap that is downscaled to the view's size would blur when the reader zooms in.
	return (
		<View style={styles.paper}>
			{path !== null && (
				<StoredImage path={path} contentFit="fill" allowDownscaling={resolution === "thumbnail"} style={styles.image} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({ paper: { flex: 1, backgroundColor: PAPER_COLOR }, image: { flex: 1 } });
