import type { Skia } from "@shopify/react-native-skia";

/** The native Skia object on the phone, and CanvasKit's equivalent in the preview, tests and benchmarks. */
export type SkiaApi = typeof Skia;
