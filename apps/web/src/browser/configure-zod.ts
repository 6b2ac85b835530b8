import { z } from "zod";

// The first schema would otherwise probe `eval`, which violates the content security policy.
z.config({ jitless: true });
