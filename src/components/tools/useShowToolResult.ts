import { CommonActions } from "@react-navigation/native";
import { type StackParams, useAppNavigation } from "@/components/navigation/routes";
import { createId } from "@/lib/createId";

/** Returns a function that replaces a tool's screens with its result, so closing that returns to the tab or document. */
export function useShowToolResult(): (result: StackParams["ToolResult"]) => void {
	const navigation = useAppNavigation();
	return (params) =>
		navigation.dispatch((state) => {
			const originIndex = state.routes.findLastIndex(({ name }) => name === "Tabs" || name === "Document");
			const routes = [...state.routes.slice(0, originIndex + 1), { key: createId(), name: "ToolResult", params }];
			return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
		});
}
