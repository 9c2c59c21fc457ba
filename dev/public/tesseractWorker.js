// Leptonica reports boxes that Tesseract's layout analysis discards on stderr, which Emscripten maps to console.error.
const LAYOUT_DIAGNOSTIC_PATTERN = /^Error in (boxClipToRectangle|pixScanForForeground):/;

const logError = console.error;
console.error = (...values) => {
	if (!LAYOUT_DIAGNOSTIC_PATTERN.test(values[0])) logError(...values);
};

importScripts(`${location.origin}/vendor/tesseract/worker.min.js`);
