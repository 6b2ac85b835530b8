import { z } from "zod";

export const serviceInfoSchema = z.object({ contactEmail: z.string() });
export type ServiceInfo = z.output<typeof serviceInfoSchema>;

export const healthSchema = z.object({ status: z.literal("ok") });
export type Health = z.output<typeof healthSchema>;
