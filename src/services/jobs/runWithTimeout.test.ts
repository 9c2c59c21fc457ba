import { FakeLifecycle } from "@test/fakes/FakeLifecycle";
import { runWithTimeout } from "./runWithTimeout";

jest.useFakeTimers();

function finishAfterFiveSeconds() {
	return new Promise((resolve) => setTimeout(resolve, 5000, "finished"));
}

test("a task that exceeds the timeout rejects", async () => {
	const result = runWithTimeout(new FakeLifecycle(), 1000, finishAfterFiveSeconds);
	jest.advanceTimersByTime(1000);
	await expect(result).rejects.toMatchObject({ code: "timeout" });
});

test("time in the background does not count toward the timeout", async () => {
	const lifecycle = new FakeLifecycle();
	const result = runWithTimeout(lifecycle, 1000, finishAfterFiveSeconds);
	lifecycle.setState("background");
	jest.advanceTimersByTime(5000);
	await expect(result).resolves.toBe("finished");
});
