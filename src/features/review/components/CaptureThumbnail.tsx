import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import type { Capture, CaptureMode } from "@/domain/document";
import { SMALL_PAGE_SIDE_PIXELS } from "@/imaging/analyzeLighting";
import { useCapturePreview } from "../hooks/useCapturePreview";

type CaptureThumbnailProps = { capture: Capture; mode: CaptureMode; contentFit: "contain" | "cover" };

/** A small image of the cropped and filtered page. It fills its parent. */
export function CaptureThumbnail({ capture, mode, contentFit }: CaptureThumbnailProps): ReactNode {
	const { data: preview, isError } = useCapturePreview(capture, mode, SMALL_PAGE_SIDE_PIXELS);
	return (
		<View aria-hidden style={styles.frame}>
			{isError && <ThemedIcon icon={ImageOff} color="textSecondary" />}
			{preview && (
				<Image
					source={preview.uri}
					cachePolicy="none"
					contentFit={contentFit}
					contentPosition={contentFit === "cover" ? "top" : "center"}
					style={StyleSheet.absoluteFill}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
});
