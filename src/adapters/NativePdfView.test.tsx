import { fireEvent, render, screen } from "@testing-library/react-native";
import Pdf from "react-native-pdf";
import { NativePdfView } from "./NativePdfView";

jest.mock("react-native-blob-util", () => ({ fs: { dirs: { CacheDir: "/cache" }, unlink: jest.fn() } }));

async function renderView(uri = "file:///storage/a%20b.pdf") {
	const props = { uri, password: "secret", pageIndex: 2, onPageIndexChange: jest.fn(), onError: jest.fn() };
	const setPage = jest.spyOn(Pdf.prototype, "setPage").mockImplementation(() => {});
	await render(<NativePdfView {...props} />);
	return { props, setPage };
}

function getNativeView() {
	return screen.root.children[0];
}

afterEach(() => jest.restoreAllMocks());

test("the native view reads the file in place", async () => {
	await renderView();
	expect(getNativeView().props).toMatchObject({ path: "/storage/a b.pdf", password: "secret", page: 3 });
});

test("a new pageIndex is sent as a command and changes no native prop", async () => {
	const { props, setPage } = await renderView();
	await screen.rerender(<NativePdfView {...props} pageIndex={6} />);
	expect(setPage).toHaveBeenCalledWith(7);
	expect(getNativeView().props.page).toBe(3);
});

test("zooming keeps the current page", async () => {
	const { props } = await renderView();
	await screen.rerender(<NativePdfView {...props} pageIndex={6} />);
	await screen.rerender(<NativePdfView {...props} pageIndex={6} isZoomed />);
	expect(getNativeView().props).toMatchObject({ page: 7, scale: 2.5 });
});

test("a page that the user scrolled to is reported and not sent back", async () => {
	const { props, setPage } = await renderView();
	await fireEvent(getNativeView(), "change", { nativeEvent: { message: "pageChanged|5|9" } });
	await screen.rerender(<NativePdfView {...props} pageIndex={4} />);
	expect(props.onPageIndexChange).toHaveBeenCalledWith(4);
	expect(setPage).not.toHaveBeenCalled();
});

test("a data URI is refused without reaching the library", async () => {
	const { props } = await renderView("data:application/pdf;base64,JVBERi0=");
	expect(props.onError).toHaveBeenCalledTimes(1);
	expect(screen.toJSON()).toBeNull();
});
