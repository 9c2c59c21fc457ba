import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/ActionButton";
import { IconBadge } from "@/components/ui/IconBadge";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { getErrorMessage } from "./getErrorMessage";

/** Replaces content that failed to load. */
export function ErrorMessage({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
	const { t } = useTranslation();
	return (
		<StatusMessage
			illustration={<IconBadge icon={TriangleAlert} tone="error" size="display" />}
			title={t("common.errorTitle")}
			description={getErrorMessage(t, error)}
		>
			<ActionButton label={t("common.retry")} onPress={onRetry} />
		</StatusMessage>
	);
}
