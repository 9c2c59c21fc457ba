import { addTestDocument } from "@test/addTestDocument";
import { createTestServices } from "@test/createTestServices";
import { fireLayoutEvents } from "@test/fireLayoutEvents";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

async function openExport() {
	const services = await createTestServices();
	await addTestDocument(services, { title: "Biên bản" });
	const { platform } = await renderApp(services.platform);
	await fireEvent.press(screen.getByRole("tab", { name: "Tools" }));
	await fireEvent.press(await screen.findByText("PDF to Excel"));
	await fireLayoutEvents();
	await fireEvent.press(await screen.findByText("Biên bản"));
	await screen.findByLabelText("File name");
	return platform.share;
}

test("E-mail attaches the file in the format that the tool chose", async () => {
	const share = await openExport();
	await fireEvent.press(screen.getByText("E-mail"));
	await waitFor(() =>
		expect(share.mails).toMatchObject([{ subject: "Biên bản", file: { path: expect.stringMatching(/\.xlsx$/) } }]),
	);
});

test("Print sends a PDF whichever format is chosen", async () => {
	const share = await openExport();
	await fireEvent.press(screen.getByText("Print"));
	await waitFor(() => expect(share.printedPaths).toEqual([expect.stringMatching(/Biên bản\.pdf$/)]));
});

test("a failed save says what to do next", async () => {
	const share = await openExport();
	share.saveFile = () => Promise.reject(new Error("The directory is read-only"));
	await fireEvent.press(screen.getByText("Save to files"));
	expect(await screen.findByText(/Choose another folder/)).toBeOnTheScreen();
});
