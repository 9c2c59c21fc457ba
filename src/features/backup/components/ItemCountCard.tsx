import Files from "lucide-react-native/icons/files";
import Folder from "lucide-react-native/icons/folder";
import Signature from "lucide-react-native/icons/signature";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "@/components/ui/Card";
import { StaticRow } from "@/components/ui/MenuRow";
import { Typography } from "@/components/ui/Typography";
import type { ItemCounts } from "@/services/backup/createBackup";

const ROWS = [
	{ name: "documentCount", icon: Files },
	{ name: "categoryCount", icon: Folder },
	{ name: "signatureCount", icon: Signature },
] as const;

export function ItemCountCard({ counts }: { counts: ItemCounts }): ReactNode {
	const { t } = useTranslation();
	return (
		<RowCard>
			{ROWS.map(({ name, icon }) => (
				<StaticRow key={name} icon={icon} tone="primary" label={t(`backup.items.${name}`)}>
					<Typography variant="number">{counts[name]}</Typography>
				</StaticRow>
			))}
		</RowCard>
	);
}
