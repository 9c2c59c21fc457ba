import { type UseQueryResult, useQuery, useQueryClient } from "@tanstack/react-query";
import type { Signature } from "@/domain/annotation/Signature";
import { listSignatures } from "@/services/signatures/signatureFiles";
import { useServices } from "@/stores/ServicesContext";

const QUERY_KEY = ["signatures"];

export function useSignatures(): UseQueryResult<Signature[]> {
	const services = useServices();
	return useQuery({ queryKey: QUERY_KEY, queryFn: () => listSignatures(services) });
}

/** Returns a function to call after a signature was created, renamed or deleted. */
export function useReloadSignatures(): () => Promise<void> {
	const queryClient = useQueryClient();
	return () => queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}
