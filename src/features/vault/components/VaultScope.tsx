import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, type ReactNode, useEffect, useState } from "react";
import { SheetProvidersContext } from "@/components/ui/SheetProvidersContext";
import { useRequiredContext } from "@/lib/useRequiredContext";
import { PlatformContext } from "@/platform/PlatformContext";
import type { VaultSession } from "@/services/vault/VaultSession";
import { createQueryClient } from "@/stores/createQueryClient";
import { ServicesContext } from "@/stores/ServicesContext";

const VaultSessionContext = createContext<VaultSession | null>(null);

export function useVaultSession(): VaultSession {
	return useRequiredContext(VaultSessionContext, "VaultSessionContext");
}

/** Gives children and their sheets the session's services, and a query cache that ends with the session. */
export function VaultScope({ session, children }: { session: VaultSession; children: ReactNode }): ReactNode {
	const [queryClient] = useState(createQueryClient);
	useEffect(() => () => queryClient.clear(), [queryClient]);
	const addProviders = (content: ReactNode): ReactNode => (
		<VaultSessionContext value={session}>
			<PlatformContext value={session.services.platform}>
				<ServicesContext value={session.services}>
					<QueryClientProvider client={queryClient}>{content}</QueryClientProvider>
				</ServicesContext>
			</PlatformContext>
		</VaultSessionContext>
	);
	return <SheetProvidersContext value={addProviders}>{addProviders(children)}</SheetProvidersContext>;
}
