import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FittedPage } from "@/components/tools/FittedPage";
import type { Page } from "@/domain/document";

export function PagePreview({ page }: { page: Page }): ReactNode {
	return (
		<View style={styles.frame}>
			<FittedPage page={page} resolution="thumbnail" />
		</View>
	);
}

const styles = StyleSheet.create({ frame: { width: 68, height: 88 } });
