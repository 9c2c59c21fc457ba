import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/stores/ServicesContext";

/** Returns the URI through which a view loads a stored file, or undefined until it is known. */
export function useFileUri(path: string): string | undefined {
	const { files } = useServices().platform;
	return useQuery({ queryKey: ["fileUri", path], queryFn: () => files.getUri(path) }).data;
}
