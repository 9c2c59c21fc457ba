import { addTestDocument } from "@test/addTestDocument";
import { createTestServices } from "@test/createTestServices";
import { fireLayoutEvents } from "@test/fireLayoutEvents";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

async function openQuestions(pageTexts: string[]) {
	const services = await createTestServices();
	await addTestDocument(services, { title: "Biên bản", pageTexts });
	await renderApp(services.platform);
	await fireLayoutEvents();
	await fireEvent.press(await screen.findByText("Biên bản"));
	await fireEvent.press(await screen.findByText("Q&A"));
}

test("an answer shows its page number", async () => {
	await openQuestions(["Giao hàng tại kho.", "Bảo hành 12 tháng."]);
	await fireEvent.changeText(await screen.findByPlaceholderText("Type a question"), "bao hanh");
	await fireEvent.press(screen.getByLabelText("Ask"));
	expect(await screen.findByText("Page 2")).toBeOnTheScreen();
});

test("a document without text first offers recognition", async () => {
	await openQuestions([""]);
	expect(await screen.findByText("Recognise text")).toBeOnTheScreen();
});
