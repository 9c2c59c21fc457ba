import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { JobSheet } from "@/components/jobs/JobSheet";
import { useJob } from "@/components/jobs/useJob";
import { useVaultNavigation } from "@/components/navigation/vaultRoutes";
import { ActionButton } from "@/components/ui/ActionButton";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { useShowToast } from "@/components/ui/ToastProvider";
import { useVaultSession } from "@/components/vault/VaultSessionContext";
import { type DocumentMove, moveDocuments } from "@/services/vault/moveDocuments";
import { useVault } from "@/stores/vaultHooks";
import { MoveToVaultSheet } from "./MoveToVaultSheet";

/** Confirms and runs the vault's pending move. It stays pending until it ends, so it is offered again after a lock. */
export function MoveFlow({ move: { target, documentIds } }: { move: DocumentMove }): ReactNode {
	const { t } = useTranslation();
	const vault = useVault();
	const session = useVaultSession();
	const navigation = useVaultNavigation();
	const showToast = useShowToast();
	const job = useJob("moveDocuments");
	const [isConfirmed, setIsConfirmed] = useState(false);
	const source = target === "vault" ? session.library : session.services;
	const documents = documentIds.flatMap((documentId) => source.documents.findDocument(documentId) ?? []);

	function endMove(): void {
		job.cancelJob();
		vault.setPendingMove(null);
	}

	function startMove(confirmedIds: readonly string[]): void {
		const move = { target, documentIds: confirmedIds };
		setIsConfirmed(true);
		vault.setPendingMove(move);
		navigation.popTo("VaultList");
		job.startJob({
			documentIds: [],
			runTask: (context) => moveDocuments(session, move, context),
			onSuccess: () => {
				endMove();
				session.services.platform.haptics.playEffect("success");
				showToast(t(`vault.move.${target}.done`));
			},
		});
	}

	if (isConfirmed) {
		const controls = { ...job, cancelJob: endMove, dismissFailure: endMove };
		return <JobSheet job={controls} title={t(`vault.move.${target}.progress`)} />;
	}
	if (documents.length === 0) return null;
	const description =
		documents.length === 1
			? t(`vault.move.${target}.description`, { title: documents[0].title })
			: t(`vault.move.${target}.severalDescription`, { documentCount: documents.length });
	const sheetProps = { title: t(`vault.move.${target}.title`), description, onClose: endMove };
	if (target === "vault") return <MoveToVaultSheet {...sheetProps} documents={documents} onConfirm={startMove} />;
	return (
		<ModalSheet {...sheetProps}>
			<ActionButton label={t("vault.move.library.action")} onPress={() => startMove(documentIds)} />
			<ActionButton variant="outlined" label={t("common.cancel")} onPress={endMove} />
		</ModalSheet>
	);
}
