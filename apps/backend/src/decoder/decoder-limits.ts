export const DECODER_HEAP_MEBIBYTES = 160;
/** Also counts buffers and the memory of native libraries, which the heap limit does not. */
export const DECODER_RESIDENT_BYTES = 288 * 1024 * 1024;
export const DECODER_TIMEOUT_MS = 20_000;

/** The decoder process sends it to itself when it exceeds `DECODER_RESIDENT_BYTES`. */
export const RESIDENT_LIMIT_SIGNAL = "SIGUSR2";
