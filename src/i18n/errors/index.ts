export * from "./conversionErrors";
export * from "./importErrors";
export * from "./pdfErrors";
export * from "./sandboxErrors";
export * from "./scanErrors";
export * from "./storageErrors";
export * from "./toolErrors";
export * from "./vaultErrors";
