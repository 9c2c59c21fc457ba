import type { IncomingMessage, ServerResponse } from "node:http";
import path from "node:path";
import connect from "connect";
import serveStatic from "serve-static";
import { SANDBOX_OUTPUT_DIRECTORY } from "../../scripts/buildSandbox";
import { createModelHost } from "./createModelHost";
import { handlePrintRequest } from "./printHtml";

type Middleware = (request: IncomingMessage, response: ServerResponse, next: (error?: unknown) => void) => void;

const NODE_MODULES_DIRECTORY = path.resolve(__dirname, "../../node_modules");

/** These libraries load their WebAssembly and data from a CDN unless they are given a local URL. */
const PACKAGE_DIRECTORIES = [
	["/vendor/canvaskit", "canvaskit-wasm/bin/full"],
	["/vendor/tesseract", "tesseract.js/dist"],
	["/vendor/tesseract", "tesseract.js-core"],
	["/vendor/tesseract", "@tesseract.js-data/vie/4.0.0_best_int"],
	["/vendor/tesseract", "@tesseract.js-data/eng/4.0.0_best_int"],
];

/** On loopback, compressing the bundle takes longer than sending it. */
function disableCompression(request: IncomingMessage, _response: ServerResponse, next: () => void): void {
	request.headers["accept-encoding"] = "identity";
	next();
}

/** Returns a middleware that serves the stand-ins' routes and passes other requests to metroMiddleware. */
export function addPreviewRoutes(metroMiddleware: Middleware): Middleware {
	const server = connect();
	server.use(disableCompression);
	for (const [route, directory] of PACKAGE_DIRECTORIES) {
		server.use(route, serveStatic(path.join(NODE_MODULES_DIRECTORY, directory)));
	}
	server.use("/models", createModelHost(process.env.MODEL_MIRROR_DIRECTORY));
	server.use("/print", (request, response, next) => void handlePrintRequest(request, response).catch(next));
	server.use("/sandbox", serveStatic(SANDBOX_OUTPUT_DIRECTORY));
	return server.use(metroMiddleware);
}
