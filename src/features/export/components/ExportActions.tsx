import FolderDown from "lucide-react-native/icons/folder-down";
import Mail from "lucide-react-native/icons/mail";
import Printer from "lucide-react-native/icons/printer";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/ActionButton";
import { ScreenFooter } from "@/components/ui/Screen";
import { Toolbar, ToolbarButton } from "@/components/ui/Toolbar";
import type { Destination } from "@/services/export/deliverFile";

const SECONDARY_ACTIONS = [
	{ destination: "mail", icon: Mail },
	{ destination: "print", icon: Printer },
	{ destination: "save", icon: FolderDown },
] as const;

type ExportActionsProps = {
	isDisabled: boolean;
	onExport: (destination: Destination) => void;
	/** Notices above the buttons. */
	children: ReactNode;
};

export function ExportActions({ isDisabled, onExport, children }: ExportActionsProps): ReactNode {
	const { t } = useTranslation();
	return (
		<ScreenFooter>
			{children}
			<Toolbar>
				{SECONDARY_ACTIONS.map(({ destination, icon }) => (
					<ToolbarButton
						key={destination}
						icon={icon}
						label={t(`fileExport.${destination}`)}
						isDisabled={isDisabled}
						onPress={() => onExport(destination)}
					/>
				))}
			</Toolbar>
			<ActionButton icon={Share} label={t("common.share")} isDisabled={isDisabled} onPress={() => onExport("share")} />
		</ScreenFooter>
	);
}
