import type { ReactElement } from "react";
import { Keyboard, ScrollView, type ScrollViewProps } from "react-native";

/** The renderScrollComponent of a list under a search field: a row takes the first tap, and a drag hides the keyboard. */
export function renderSearchScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
	const handleDragStart: ScrollViewProps["onScrollBeginDrag"] = (event) => {
		Keyboard.dismiss();
		props.onScrollBeginDrag?.(event);
	};
	return <ScrollView {...props} keyboardShouldPersistTaps="handled" onScrollBeginDrag={handleDragStart} />;
}
