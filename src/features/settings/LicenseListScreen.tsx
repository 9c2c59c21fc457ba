import { LegendList } from "@legendapp/list/react-native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ErrorMessage } from "@/components/errors/ErrorMessage";
import type { StackScreenProps } from "@/components/navigation/routes";
import { CardSlice } from "@/components/ui/CardSlice";
import { LoadingIndicator } from "@/components/ui/LoadingIndicator";
import { MenuRow } from "@/components/ui/MenuRow";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeading } from "@/components/ui/ScreenHeading";
import { TopBar } from "@/components/ui/TopBar";
import { SPACING } from "@/theme/metrics";
import { useLicenseCatalog } from "./useLicenseCatalog";

const ESTIMATED_ROW_HEIGHT = 66;

export function LicenseListScreen({ navigation }: StackScreenProps<"Licenses">): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const { data: catalog, error, isPending, refetch } = useLicenseCatalog();
	return (
		<Screen>
			<TopBar />
			{isPending && <LoadingIndicator />}
			{error && <ErrorMessage error={error} onRetry={refetch} />}
			{catalog && (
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
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1 },
	heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
});
