import { useMutation } from "@tanstack/react-query";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { useShowError } from "@/components/errors/useShowError";
import { useAppNavigation } from "@/components/navigation/routes";
import { createEditDraft } from "@/services/scan/createEditDraft";
import { useServices } from "@/stores/ServicesContext";

/** Returns a function that reopens Review for the document, or null if the document has no source photos. */
export function useEditScan({ document, pages }: LoadedDocument): (() => void) | null {
	const services = useServices();
	const navigation = useAppNavigation();
	const showError = useShowError();
	const { mutate, isPending } = useMutation({
		mutationFn: () => createEditDraft(services, document.id),
		onSuccess: (draft) => navigation.navigate("Review", { draftId: draft.id }),
		onError: showError,
	});
	if (document.scanMode === "import" || pages.some((page) => page.captures.length === 0)) return null;
	return () => {
		if (!isPending) mutate();
	};
}
