import FileInput from "lucide-react-native/icons/file-input";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppNavigation } from "@/components/navigation/routes";
import { ActionButton } from "@/components/ui/ActionButton";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import { LibraryNotices } from "./LibraryNotices";
import { PageStackIllustration } from "./PageStackIllustration";

/** Below this height the illustration shrinks, so that the buttons stay visible. */
const COMPACT_HEIGHT_DP = 620;
const COMPACT_SCALE = 0.45;

export function EmptyLibrary({ onImport }: { onImport: () => void }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const [size, handleLayout] = useLayoutSize();
	const isCompact = size !== null && size.height < COMPACT_HEIGHT_DP;
	return (
		<>
			<LibraryNotices />
			<View onLayout={handleLayout} style={{ flex: 1 }}>
				<StatusMessage
					illustration={<PageStackIllustration scale={isCompact ? COMPACT_SCALE : 1} />}
					title={t("library.emptyTitle")}
					description={t("library.emptyDescription")}
				>
					<ActionButton
						icon={ScanLine}
						label={t("library.scan")}
						onPress={() => navigation.navigate("Tabs", { screen: "Scan" })}
					/>
					<ActionButton variant="outlined" icon={FileInput} label={t("fileImport.action")} onPress={onImport} />
					<ActionButton variant="text" label={t("backup.restore")} onPress={() => navigation.navigate("Backup")} />
				</StatusMessage>
			</View>
		</>
	);
}
