import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Page } from "@/domain/document";
import type { PageResolution } from "@/services/pdf/pageResolutions";
import { useDocument } from "@/stores/documentHooks";
import { PAPER_COLOR } from "@/theme/colors";
import { RenderedPageImage } from "./RenderedPageImage";
import { StoredImage } from "./StoredImage";

type PageImageProps = { page: Page; resolution: PageResolution };

function PdfPageImage({ page, resolution }: PageImageProps): ReactNode {
	const document = useDocument(page.documentId);
	if (!document) return null;
	return (
		<>
			{page.thumbnailPath !== null && <StoredImage path={page.thumbnailPath} contentFit="fill" style={styles.image} />}
			<RenderedPageImage
				document={document}
				pageIndex={page.index}
				resolution={resolution}
				hasPlaceholder={page.thumbnailPath !== null}
			/>
		</>
	);
}

/**
 * Draws a page of any document, from its stored image or else from the PDF.
 * It fills its parent, which must have the aspect ratio of page.size.
 */
export function PageImage({ page, resolution }: PageImageProps): ReactNode {
	const path = resolution === "thumbnail" ? page.thumbnailPath : page.imagePath;
	// A bitmap that is downscaled to the view's size would blur when the reader zooms in.
	return (
		<View style={styles.paper}>
			{path === null ? (
				<PdfPageImage page={page} resolution={resolution} />
			) : (
				<StoredImage path={path} contentFit="fill" allowDownscaling={resolution === "thumbnail"} style={styles.image} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({ paper: { flex: 1, backgroundColor: PAPER_COLOR }, image: { flex: 1 } });
