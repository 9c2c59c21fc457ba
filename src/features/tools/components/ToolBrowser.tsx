import { useIsFocused } from "@react-navigation/native";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { ActionButton } from "@/components/ui/ActionButton";
import { IconBadge } from "@/components/ui/IconBadge";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { TabTitleBar, TopBar } from "@/components/ui/TopBar";
import { useBackButton } from "@/components/ui/useBackButton";
import type { DocumentRecord } from "@/domain/document";
import { SPACING } from "@/theme/metrics";
import { searchTools } from "../toolList";
import { ToolGrid } from "./ToolGrid";

/** The searchable grid as a whole screen: the Tools tab, or the tools for document. */
export function ToolBrowser({ document }: { document?: DocumentRecord }): ReactNode {
	const { t } = useTranslation();
	const [query, setQuery] = useState<string | null>(null);
	const isSearching = query !== null;
	const tools = searchTools(t, query ?? "").filter(
		(tool) => !document || tool.kind !== "standalone" || tool.acceptsDocument,
	);
	useBackButton(useIsFocused() && isSearching, () => setQuery(null));

	const searchButton = (
		<RoundButton
			icon={isSearching ? X : Search}
			label={t(isSearching ? "common.close" : "tools.search")}
			onPress={() => setQuery(isSearching ? null : "")}
		/>
	);
	return (
		<Screen>
			{document ? (
				<TopBar center={document.title}>{searchButton}</TopBar>
			) : (
				<TabTitleBar title={t("common.tabs.Tools")}>{searchButton}</TabTitleBar>
			)}
			{isSearching && (
				<View style={styles.search}>
					<SearchInput autoFocus placeholder={t("tools.search")} value={query} onChangeText={setQuery} />
				</View>
			)}
			{tools.length > 0 ? (
				<ScreenContent>
					<ToolGrid tools={tools} document={document} />
				</ScreenContent>
			) : (
				<KeyboardAvoidingView behavior="padding" style={styles.noResults}>
					<StatusMessage
						illustration={<IconBadge icon={SearchX} tone="primary" size="display" />}
						title={t("tools.noResultsTitle")}
						description={t("tools.noResultsDescription")}
					>
						<ActionButton variant="outlined" label={t("tools.showAll")} onPress={() => setQuery(null)} />
					</StatusMessage>
				</KeyboardAvoidingView>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
	noResults: { flex: 1 },
});
