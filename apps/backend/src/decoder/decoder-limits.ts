export const DECODER_HEAP_MEBIBYTES = 160;
/** Growth since the start. It also counts buffers and native memory, which the heap limit does not. */
export const DECODER_RESIDENT_BYTES = 220 * 1024 * 1024;
/** For one task. Unlike the timeout, it does not depend on how busy the machine is. */
export const DECODER_CPU_TIME_MS = 20_000;
export const DECODER_TIMEOUT_MS = 90_000;

/** The decoder process sends these to itself when it exceeds a limit. */
export const RESIDENT_LIMIT_SIGNAL = "SIGUSR2";
export const CPU_LIMIT_SIGNAL = "SIGVTALRM";
