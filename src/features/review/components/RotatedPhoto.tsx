import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { StoredImage } from "@/components/documents/StoredImage";
import type { Capture } from "@/domain/document";
import { rotateSize, type Size } from "@/domain/geometry";

/** Shows a capture's source photo in the page's orientation. size is measured after the rotation. */
export function RotatedPhoto({ capture, size }: { capture: Capture; size: Size }): ReactNode {
	const transform = [{ rotate: `${capture.rotation}deg` }];
	return (
		<View style={[styles.frame, size]}>
			<StoredImage
				path={capture.photoPath}
				contentFit="fill"
				style={[styles.photo, rotateSize(size, capture.rotation), { transform }]}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
	photo: { position: "absolute" },
});
