export * from "./pdfErrors";
export * from "./importErrors";
export * from "./sandboxErrors";
export * from "./scanErrors";
export * from "./storageErrors";
