import FileX from "lucide-react-native/icons/file-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/components/errors/getErrorMessage";
import { ActionButton } from "@/components/ui/ActionButton";
import { RowCard } from "@/components/ui/Card";
import { StaticRow } from "@/components/ui/MenuRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { canRetryImport, type ImportItem } from "@/services/import/ImportQueue";

type ImportReportSheetProps = { items: readonly ImportItem[]; onRetry: () => void; onClose: () => void };

/** Names each file that failed, with the cause. */
export function ImportReportSheet({ items, onRetry, onClose }: ImportReportSheetProps): ReactNode {
	const { t } = useTranslation();
	const failedCount = items.filter(({ state }) => state.status === "failed").length;
	const addedCount = items.filter(({ state }) => state.status === "imported" || state.status === "addedToDraft").length;
	const canRetry = items.some(canRetryImport);
	return (
		<ModalSheet
			title={t("fileImport.failedCount", { count: failedCount })}
			description={addedCount > 0 ? t("fileImport.otherCount", { count: addedCount }) : undefined}
			onClose={onClose}
		>
			<RowCard>
				{items.map(
					({ file, path, state }) =>
						state.status === "failed" && (
							<StaticRow
								key={path}
								icon={FileX}
								tone="warning"
								label={file.name}
								description={getErrorMessage(t, state.error)}
							/>
						),
				)}
			</RowCard>
			{canRetry && <ActionButton label={t("common.retry")} onPress={onRetry} />}
			<ActionButton
				variant={canRetry ? "outlined" : "filled"}
				label={t(addedCount > 0 ? "common.continue" : "common.close")}
				onPress={onClose}
			/>
		</ModalSheet>
	);
}
