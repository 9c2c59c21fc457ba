import { FakeLifecycle } from "@test/fakes/FakeLifecycle";
import { FakeSandboxHost } from "@test/fakes/FakeSandboxHost";
import { AppError } from "@/domain/AppError";
import { CancellationError } from "@/lib/cancellation";
import { Sandbox } from "./Sandbox";

const TEST_ENGINE = {
	echoInput: (input) => input,
	neverRespond: () => new Promise(() => {}),
	waitForCancellation: (_input, signal) =>
		new Promise((_resolve, reject) => signal.addEventListener("abort", () => reject(new CancellationError()))),
	throwAppError: () => Promise.reject(new AppError("tooManyPages", "test", { values: { pageCount: 201 } })),
	throwTypeError: () => Promise.reject(new TypeError("test")),
};

function createTestSandbox() {
	const host = new FakeSandboxHost();
	host.engineFactories.pdf = async () => TEST_ENGINE;
	host.idleTimeoutMs = 30_000;
	const lifecycle = new FakeLifecycle();
	const sandbox = new Sandbox(host, lifecycle);
	/** Resolves with the method's output or error. */
	const runMethod = (methodName, input?, signal?) =>
		sandbox.runSession("pdf", signal, (callMethod) => callMethod(methodName, input)).catch((error) => error);
	return { host, lifecycle, sandbox, runMethod };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the page opens at the first request", async () => {
	const { host, runMethod } = createTestSandbox();
	expect(host.isPageOpen()).toBe(false);
	await runMethod("echoInput");
	expect(host.isPageOpen()).toBe(true);
});

test("an idle page is closed", async () => {
	const { host, runMethod } = createTestSandbox();
	await runMethod("echoInput");
	await jest.advanceTimersByTimeAsync(30_000);
	expect(host.isPageOpen()).toBe(false);
});

test("an engine's AppError keeps its code and values", async () => {
	const error = await createTestSandbox().runMethod("throwAppError");
	expect(error).toBeInstanceOf(AppError);
	expect(error).toMatchObject({ code: "tooManyPages", values: { pageCount: 201 } });
});

test("an unexpected exception in an engine closes the page", async () => {
	const { host, runMethod } = createTestSandbox();
	expect(await runMethod("throwTypeError")).toMatchObject({ code: "sandboxStopped" });
	expect(host.isPageOpen()).toBe(false);
});

test("a killed process fails the running request and the queued one succeeds", async () => {
	const { host, runMethod } = createTestSandbox();
	const results = Promise.all([runMethod("neverRespond"), runMethod("echoInput", "hóa đơn")]);
	await jest.advanceTimersByTimeAsync(1);
	host.killProcess();
	expect(await results).toMatchObject([{ code: "sandboxStopped" }, "hóa đơn"]);
});

test("a request times out after 90 seconds and closes the page", async () => {
	const { host, runMethod } = createTestSandbox();
	const result = runMethod("neverRespond");
	await jest.advanceTimersByTimeAsync(90_000);
	expect(await result).toMatchObject({ code: "timeout" });
	expect(host.isPageOpen()).toBe(false);
});

test("a request does not time out in the background", async () => {
	const { host, lifecycle, runMethod } = createTestSandbox();
	runMethod("neverRespond");
	await jest.advanceTimersByTimeAsync(1);
	lifecycle.setState("background");
	await jest.advanceTimersByTimeAsync(600_000);
	expect(host.isPageOpen()).toBe(true);
});

test("a page that never completes the handshake is replaced", async () => {
	const { host, runMethod } = createTestSandbox();
	jest.spyOn(host, "openPage").mockReturnValueOnce({ postText: () => {}, close: () => {} });
	const result = runMethod("echoInput");
	await jest.advanceTimersByTimeAsync(90_000);
	expect(await result).toMatchObject({ code: "timeout" });
	expect(await runMethod("echoInput", 1)).toBe(1);
});

test("a cancellation that the engine observes keeps the page open", async () => {
	const { host, runMethod } = createTestSandbox();
	const controller = new AbortController();
	const result = runMethod("waitForCancellation", null, controller.signal);
	await jest.advanceTimersByTimeAsync(1);
	controller.abort();
	expect(await result).toBeInstanceOf(CancellationError);
	await jest.advanceTimersByTimeAsync(10_000);
	expect(host.isPageOpen()).toBe(true);
});

test("an engine that ignores a cancellation delays the next request by only 3 seconds", async () => {
	const { runMethod } = createTestSandbox();
	const controller = new AbortController();
	runMethod("neverRespond", null, controller.signal);
	const nextResult = runMethod("echoInput", 1);
	await jest.advanceTimersByTimeAsync(1);
	controller.abort();
	await jest.advanceTimersByTimeAsync(3_000);
	expect(await nextResult).toBe(1);
});

test("clearMemory closes the page and no queued session reopens it", async () => {
	const { host, sandbox, runMethod } = createTestSandbox();
	const results = Promise.all([runMethod("neverRespond"), runMethod("echoInput", 1)]);
	await jest.advanceTimersByTimeAsync(1);
	sandbox.clearMemory();
	await jest.advanceTimersByTimeAsync(1);
	expect(await results).toEqual([expect.any(CancellationError), expect.any(CancellationError)]);
	expect(host.isPageOpen()).toBe(false);
});
