import { fireEvent, screen } from "@testing-library/react-native";

const LAYOUT = { x: 0, y: 0, width: 390, height: 600 };

/** Reports one size to every mounted view that measures itself. Lists and pagers render nothing until then. */
export async function fireLayoutEvents() {
	for (const view of screen.container.queryAll((element) => typeof element.props.onLayout === "function")) {
		await fireEvent(view, "layout", { nativeEvent: { layout: LAYOUT } });
	}
}
