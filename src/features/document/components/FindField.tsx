import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { SearchInput } from "@/components/ui/SearchInput";
import { useBackButton } from "@/components/ui/useBackButton";
import { SPACING } from "@/theme/metrics";
import type { FindControls } from "../hooks/useFindInText";

/** Replaces the top bar during find-in-text. */
export function FindField({ find, pageIndex }: { find: FindControls; pageIndex: number }): ReactNode {
	const { t } = useTranslation();
	useBackButton(useIsFocused(), find.closeFind);
	return (
		<View style={styles.bar}>
			<View style={styles.field}>
				<SearchInput
					autoFocus
					placeholder={t("document.find")}
					value={find.input}
					onChangeText={(input) => find.setQuery(input, pageIndex)}
				/>
			</View>
			<ActionButton variant="text" label={t("common.done")} onPress={find.closeFind} />
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", alignItems: "center", paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
	field: { flex: 1 },
});
