import { act, screen } from "@testing-library/react-native";

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } };
/** A list measures its viewport first, and then the rows that this mounts. */
const LAYOUT_PASS_COUNT = 2;

/** Reports one size to every view that measures itself. Lists and pagers render nothing until then. */
export async function fireLayoutEvents() {
	for (let passIndex = 0; passIndex < LAYOUT_PASS_COUNT; passIndex++) {
		const views = screen.container.queryAll((element) => typeof element.props.onLayout === "function");
		await act(async () => {
			for (const view of views) view.props.onLayout(LAYOUT_EVENT);
		});
	}
}
