import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { registerRootComponent } from "expo";
import "./browserWorkarounds";

// The Skia module reads the CanvasKit global at import time, so the app is required only after it has loaded.
LoadSkiaWeb({ locateFile: (fileName) => `/vendor/canvaskit/${fileName}` }).then(() => {
	registerRootComponent(require("./PreviewRoot").PreviewRoot);
});
