import { z } from 'zod';

/** The body of every error response (RFC 9457). */
export const problemSchema = z.object({
  title: z.string(),
  status: z.int(),
  detail: z.string(),
});

export type Problem = z.infer<typeof problemSchema>;
