import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { useFileUri } from "./useFileUri";

type StoredImageProps = Pick<ImageProps, "style" | "contentFit" | "allowDownscaling"> & { path: string };

/** Shows an image from FileStorage. The image cache is off, so no copy outlives the file. */
export function StoredImage({ path, contentFit = "contain", ...imageProps }: StoredImageProps): ReactNode {
	const uri = useFileUri(path);
	return <Image source={uri} recyclingKey={path} cachePolicy="none" contentFit={contentFit} {...imageProps} />;
}
