import { type ReactNode, useEffect, useRef, useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import Pdf, { type PdfRef } from "react-native-pdf";
import type { PdfViewProps } from "@/platform/PdfView";

const BUTTON_ZOOM_SCALE = 2.5;
const MAX_ZOOM_SCALE = 6;

export function NativePdfView({
	uri,
	password,
	pageIndex,
	isZoomed,
	onPageIndexChange,
	onError,
}: PdfViewProps): ReactNode {
	const pdfRef = useRef<PdfRef>(null);
	// Android reloads the file when a native prop changes, so later pages are set through the ref.
	// iOS returns to the page prop when any prop changes, so a new zoom is sent together with the current page.
	const [nativeProps, setNativeProps] = useState({ pageIndex, isZoomed });
	if (nativeProps.isZoomed !== isZoomed) setNativeProps({ pageIndex, isZoomed });
	const shownPageIndexRef = useRef(pageIndex);
	// The library would write a data URI to the cache unencrypted and leave it there.
	const isFileUri = uri.startsWith("file://");

	useEffect(() => {
		if (!isFileUri) onError(new Error("uri must have the file scheme"));
	}, [isFileUri, onError]);

	useEffect(() => {
		if (pageIndex === shownPageIndexRef.current) return;
		shownPageIndexRef.current = pageIndex;
		pdfRef.current?.setPage(pageIndex + 1);
	}, [pageIndex]);

	function handlePageChange(pageNumber: number): void {
		shownPageIndexRef.current = pageNumber - 1;
		onPageIndexChange(pageNumber - 1);
	}

	if (!isFileUri) return null;
	return (
		<Pdf
			ref={pdfRef}
			source={{ uri }}
			password={password}
			page={nativeProps.pageIndex + 1}
			scale={isZoomed ? BUTTON_ZOOM_SCALE : 1}
			maxScale={MAX_ZOOM_SCALE}
			trustAllCerts={false}
			renderActivityIndicator={() => <ActivityIndicator />}
			onPageChanged={handlePageChange}
			onError={onError}
			style={styles.pdf}
		/>
	);
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: "transparent" } });
