import Folder from "lucide-react-native/icons/folder";
import FolderPen from "lucide-react-native/icons/folder-pen";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { FilterChip } from "@/components/ui/FilterChip";
import { SPACING } from "@/theme/metrics";
import { CATEGORY_TONES, useCategories } from "../categories";
import { CategoryListSheet } from "./CategoryListSheet";

type CategoryChipsProps = {
	documentCount: number;
	/** Undefined selects the chip for all documents. */
	categoryId: string | undefined;
	onChange: (categoryId: string | undefined) => void;
};

export function CategoryChips({ documentCount, categoryId, onChange }: CategoryChipsProps): ReactNode {
	const { t } = useTranslation();
	const categories = useCategories();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const hasCategories = categories.length > 0;
	return (
		<View>
			<ScrollView
				horizontal
				keyboardShouldPersistTaps="handled"
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={styles.chips}
			>
				<FilterChip
					label={t("categories.all", { documentCount })}
					isSelected={categoryId === undefined}
					onPress={() => onChange(undefined)}
				/>
				{categories.map(({ id, name, color }) => (
					<FilterChip
						key={id}
						icon={Folder}
						iconColor={CATEGORY_TONES[color]}
						label={name}
						isSelected={id === categoryId}
						onPress={() => onChange(id)}
					/>
				))}
				<FilterChip
					icon={hasCategories ? FolderPen : FolderPlus}
					iconColor="textSecondary"
					label={t(hasCategories ? "categories.manage" : "categories.create")}
					onPress={() => setIsSheetOpen(true)}
				/>
			</ScrollView>
			{isSheetOpen && <CategoryListSheet onClose={() => setIsSheetOpen(false)} />}
		</View>
	);
}

const styles = StyleSheet.create({ chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg } });
