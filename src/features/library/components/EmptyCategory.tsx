import FolderOpen from "lucide-react-native/icons/folder-open";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/ActionButton";
import { IconBadge } from "@/components/ui/IconBadge";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { DocumentCategory } from "@/domain/DocumentCategory";
import { CATEGORY_TONES } from "../categories";

type EmptyCategoryProps = { category: DocumentCategory; onSelectDocuments: () => void };

export function EmptyCategory({ category, onSelectDocuments }: EmptyCategoryProps): ReactNode {
	const { t } = useTranslation();
	return (
		<StatusMessage
			illustration={<IconBadge icon={FolderOpen} tone={CATEGORY_TONES[category.color]} size="display" />}
			title={t("categories.emptyTitle")}
			description={t("categories.emptyDescription")}
		>
			<ActionButton variant="outlined" label={t("categories.selectDocuments")} onPress={onSelectDocuments} />
		</StatusMessage>
	);
}
