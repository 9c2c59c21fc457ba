import { useQuery } from "@tanstack/react-query";
import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { useServices } from "@/stores/ServicesContext";

type StoredImageProps = Pick<ImageProps, "style" | "contentFit" | "allowDownscaling"> & { path: string };

/** Shows an image from FileStorage. The image cache is off, so no copy outlives the file. */
export function StoredImage({ path, contentFit = "contain", ...imageProps }: StoredImageProps): ReactNode {
	const { files } = useServices().platform;
	const { data: uri } = useQuery({ queryKey: ["fileUri", path], queryFn: () => files.getUri(path) });
	return <Image source={uri} recyclingKey={path} cachePolicy="none" contentFit={contentFit} {...imageProps} />;
}
