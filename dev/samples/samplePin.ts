export const SAMPLE_PIN = "135790";
