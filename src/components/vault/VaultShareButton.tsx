import { useMutation } from "@tanstack/react-query";
import Share from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useShowError } from "@/components/errors/useShowError";
import { ActionButton } from "@/components/ui/ActionButton";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { RoundButton } from "@/components/ui/RoundButton";
import { useVault } from "@/stores/vaultHooks";
import { useVaultSession } from "./VaultSessionContext";

/** Shares a decrypted copy of a vault document, after a confirmation. */
export function VaultShareButton({ documentId }: { documentId: string }): ReactNode {
	const { t } = useTranslation();
	const { sharedCopies } = useVault();
	const session = useVaultSession();
	const showError = useShowError();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const closeSheet = (): void => setIsSheetOpen(false);
	const { mutate, isPending } = useMutation({
		mutationFn: () => sharedCopies.shareDocument(session, documentId),
		onSuccess: closeSheet,
		onError: showError,
	});
	return (
		<>
			<RoundButton variant="filled" icon={Share} label={t("common.share")} onPress={() => setIsSheetOpen(true)} />
			{isSheetOpen && (
				<ModalSheet title={t("vault.share.title")} description={t("vault.share.description")} onClose={closeSheet}>
					<ActionButton label={t("vault.share.confirm")} isLoading={isPending} onPress={() => mutate()} />
					<ActionButton variant="outlined" label={t("common.cancel")} onPress={closeSheet} />
				</ModalSheet>
			)}
		</>
	);
}
