import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { ActionButton } from "@/components/ui/ActionButton";
import { IconBadge } from "@/components/ui/IconBadge";
import { StatusMessage } from "@/components/ui/StatusMessage";

type NoResultsProps = {
	onClear: () => void;
	/** Present while a category limits the search. */
	onSearchAll?: () => void;
};

export function NoResults({ onClear, onSearchAll }: NoResultsProps): ReactNode {
	const { t } = useTranslation();
	return (
		<KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
			<StatusMessage
				illustration={<IconBadge icon={SearchX} tone="primary" size="display" />}
				title={t("library.noResultsTitle")}
				description={t("library.noResultsDescription")}
			>
				{onSearchAll && <ActionButton label={t("categories.searchAll")} onPress={onSearchAll} />}
				<ActionButton variant="outlined" label={t("library.clearSearch")} onPress={onClear} />
			</StatusMessage>
		</KeyboardAvoidingView>
	);
}
