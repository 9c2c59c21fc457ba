import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useShowError } from "@/components/errors/useShowError";
import { ActionButton } from "@/components/ui/ActionButton";
import { IconBadge } from "@/components/ui/IconBadge";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { ResetVaultSheet } from "@/components/vault/ResetVaultSheet";
import { useVault } from "@/stores/vaultHooks";

export function KeyUnavailableMessage(): ReactNode {
	const { t } = useTranslation();
	const vault = useVault();
	const showError = useShowError();
	const [isResetOpen, setIsResetOpen] = useState(false);
	return (
		<StatusMessage
			illustration={<IconBadge icon={ShieldAlert} tone="warning" size="display" />}
			title={t("vault.keyUnavailableTitle")}
			description={t("errors.vaultKeyUnavailable")}
		>
			<ActionButton label={t("common.retry")} onPress={() => vault.loadVault().catch(showError)} />
			<ActionButton variant="outlined" label={t("vault.reset.action")} onPress={() => setIsResetOpen(true)} />
			{isResetOpen && <ResetVaultSheet onClose={() => setIsResetOpen(false)} />}
		</StatusMessage>
	);
}
