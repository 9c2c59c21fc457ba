import type { ReactElement } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

/** The renderScrollComponent of a list under a search field: a row takes the first tap, and a drag hides the keyboard. */
export function renderSearchScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
	return <ScrollView {...props} keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag" />;
}
