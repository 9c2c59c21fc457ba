/** Row-major pixels with four bytes each. */
export type RgbaImage = { width: number; height: number; pixels: Uint8Array };
