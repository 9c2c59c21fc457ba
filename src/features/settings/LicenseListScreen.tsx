import { LegendList } from "@legendapp/list/react-native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { StackScreenProps } from "@/components/navigation/routes";
import { CardSlice } from "@/components/ui/CardSlice";
import { MenuRow } from "@/components/ui/MenuRow";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeading } from "@/components/ui/ScreenHeading";
import { TopBar } from "@/components/ui/TopBar";
import { SPACING } from "@/theme/metrics";
import { loadLicenseCatalog } from "./licenseCatalog";

const ESTIMATED_ROW_HEIGHT = 66;

export function LicenseListScreen({ navigation }: StackScreenProps<"Licenses">): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const catalog = loadLicenseCatalog();
	return (
		<Screen>
			<TopBar />
			<LegendList
				recycleItems
				data={catalog.components}
				keyExtractor={({ name, version }) => `${name}@${version}`}
				estimatedItemSize={ESTIMATED_ROW_HEIGHT}
				ListHeaderComponent={
					<View style={styles.heading}>
						<ScreenHeading title={t("licenses.title")} description={t("licenses.description")} />
					</View>
				}
				renderItem={({ item: { name, version, license }, index }) => (
					<CardSlice isFirst={index === 0} isLast={index === catalog.components.length - 1}>
						<MenuRow
							label={name}
							description={version ? `${license} · ${version}` : license}
							hasChevron
							onPress={() => navigation.navigate("License", { componentIndex: index })}
						/>
					</CardSlice>
				)}
				style={styles.list}
				contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1 },
	heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
});
