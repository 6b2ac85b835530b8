export const DECODER_HEAP_MEBIBYTES = 160;
/** Growth since the start. It also counts buffers and native memory, which the heap limit does not. */
export const DECODER_RESIDENT_BYTES = 220 * 1024 * 1024;
export const DECODER_TIMEOUT_MS = 20_000;

/** The decoder process sends it to itself when it exceeds `DECODER_RESIDENT_BYTES`. */
export const RESIDENT_LIMIT_SIGNAL = "SIGUSR2";
