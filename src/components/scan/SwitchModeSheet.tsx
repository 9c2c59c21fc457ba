import FilePlus from "lucide-react-native/icons/file-plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useShowError } from "@/components/errors/useShowError";
import { RowCard } from "@/components/ui/Card";
import { MenuRow } from "@/components/ui/MenuRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { CaptureMode } from "@/domain/document";
import type { CaptureSession } from "./useCaptureSession";

type SwitchModeSheetProps = { session: CaptureSession; mode: CaptureMode; onClose: () => void };

/** A draft has one mode, so a switch after the first photo asks what happens to the captured pages. */
export function SwitchModeSheet({ session, mode, onClose }: SwitchModeSheetProps): ReactNode {
	const { t } = useTranslation();
	const showError = useShowError();
	return (
		<ModalSheet title={t("scan.switchModeTitle", { mode: t(`common.scanModes.${mode}`) })} onClose={onClose}>
			<RowCard>
				<MenuRow
					icon={FilePlus}
					label={t("scan.startNewScan")}
					description={t("scan.startNewScanDescription")}
					onPress={() => {
						onClose();
						session.startNewDraft(mode);
					}}
				/>
				<MenuRow
					icon={RefreshCw}
					label={t("scan.convertScan")}
					description={t("scan.convertScanDescription")}
					onPress={() => {
						onClose();
						session.convertDraft(mode).catch(showError);
					}}
				/>
			</RowCard>
		</ModalSheet>
	);
}
