import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useAppNavigation } from "@/components/navigation/routes";

type DiscardGuard = {
	/** Runs action at once if nothing is unsaved, or else makes it the pendingAction that the user has to confirm. */
	guardAction: (action: () => void) => void;
	pendingAction: (() => void) | null;
	clearPendingAction: () => void;
};

/** Guards leaving the screen too. readIsDirty gives the state after a save, before isDirty has been rendered again. */
export function useDiscardGuard(isDirty: boolean, readIsDirty: () => boolean): DiscardGuard {
	const navigation = useAppNavigation();
	const [pendingAction, setPendingAction] = useState<DiscardGuard["pendingAction"]>(null);

	function guardAction(action: () => void): void {
		if (readIsDirty()) setPendingAction(() => action);
		else action();
	}

	usePreventRemove(isDirty, ({ data }) => guardAction(() => navigation.dispatch(data.action)));
	return { guardAction, pendingAction, clearPendingAction: () => setPendingAction(null) };
}
