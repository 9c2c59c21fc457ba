import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { SheetProvidersContext } from "@/components/ui/SheetProvidersContext";
import { VaultSessionContext } from "@/components/vault/VaultSessionContext";
import { PlatformContext } from "@/platform/PlatformContext";
import type { VaultSession } from "@/services/vault/VaultSession";
import { createQueryClient } from "@/stores/createQueryClient";
import { ServicesContext } from "@/stores/ServicesContext";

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
