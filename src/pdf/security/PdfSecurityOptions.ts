import type { CryptoProvider } from "@/platform/CryptoProvider";

/** An empty password equals none. */
export type PdfSecurityOptions = { crypto: CryptoProvider; password?: string };
