import { QueryClient } from "@tanstack/react-query";

/**
 * Queries read local files whose paths change with their content, so results never go stale.
 * gcTime is 0 so that a document's content leaves memory with the last screen that shows it.
 */
export function createQueryClient(): QueryClient {
	return new QueryClient({
		defaultOptions: {
			queries: {
				networkMode: "always",
				retry: false,
				staleTime: Number.POSITIVE_INFINITY,
				gcTime: 0,
				structuralSharing: false,
			},
			mutations: { networkMode: "always", gcTime: 0 },
		},
	});
}
