import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useShowError } from "@/components/errors/useShowError";
import { RoundButton } from "@/components/ui/RoundButton";
import { shareDocument } from "@/services/documents/shareDocument";
import { useServices } from "@/stores/ServicesContext";

export function ShareButton({ documentId }: { documentId: string }): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const showError = useShowError();
	return (
		<RoundButton
			variant="filled"
			icon={Share}
			label={t("common.share")}
			onPress={() => shareDocument(services, documentId).catch(showError)}
		/>
	);
}
