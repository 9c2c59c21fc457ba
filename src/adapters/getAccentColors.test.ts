import * as compose from "@expo/ui/jetpack-compose";
import { getAccentColors } from "./getAccentColors.android";

jest.mock("@expo/ui/jetpack-compose", () => ({
	__esModule: true,
	isDynamicColorAvailable: true,
	getMaterialColors: () => ({ primary: "#36693EFF", primaryContainer: "#B7F1BAFF", onPrimary: "#FFFFFFFF" }),
}));

afterEach(() => jest.restoreAllMocks());

test("the system palette is returned without its alpha channel", () => {
	expect(getAccentColors("light")).toEqual({ primary: "#36693E", primaryContainer: "#B7F1BA", onPrimary: "#FFFFFF" });
});

test("Android before version 12 has no accent colours", () => {
	jest.replaceProperty(compose, "isDynamicColorAvailable", false);
	expect(getAccentColors("light")).toBeNull();
});
