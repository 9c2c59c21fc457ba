import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import type { DocumentRecord } from "@/domain/document";

export type UnprotectedOutputConfirmation = {
	/** Calls createOutput at once if no source document is protected, or else after the user agrees. */
	confirmOutput: (sourceDocuments: readonly DocumentRecord[], createOutput: () => void) => void;
	pendingOutput: { createOutput: () => void } | null;
	dismissConfirmation: () => void;
};

/** Guards an output that cannot have a password, such as an image or a Word file. Render UnprotectedOutputSheet with it. */
export function useUnprotectedOutputConfirmation(): UnprotectedOutputConfirmation {
	const [pendingOutput, setPendingOutput] = useState<UnprotectedOutputConfirmation["pendingOutput"]>(null);
	return {
		confirmOutput: (sourceDocuments, createOutput) => {
			if (sourceDocuments.some((document) => document.passwordProtected)) setPendingOutput({ createOutput });
			else createOutput();
		},
		pendingOutput,
		dismissConfirmation: () => setPendingOutput(null),
	};
}

export function UnprotectedOutputSheet({ confirmation }: { confirmation: UnprotectedOutputConfirmation }): ReactNode {
	const { t } = useTranslation();
	if (!confirmation.pendingOutput) return null;
	return (
		<ConfirmSheet
			title={t("protection.outputTitle")}
			description={t("protection.outputDescription")}
			confirmLabel={t("protection.outputConfirm")}
			onConfirm={confirmation.pendingOutput.createOutput}
			onClose={confirmation.dismissConfirmation}
		/>
	);
}
