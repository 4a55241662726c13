import { alertSchema } from '@rugiada/contract';
import { z } from 'zod';

/** The response of `GET /dev/session`. */
export const devSessionSchema = z.object({
  currentTime: z.iso.datetime(),
  /** The fallback provider as the app can reach it, without `/v1/forecast`. */
  forecastApiUrl: z.string(),
});

/** The response of `GET /dev/pushes?after=N`: the pushes whose sequence is above N, in order. */
export const devPushesSchema = z.object({
  pushes: z.array(z.object({ sequence: z.int(), alert: alertSchema })),
});

export type DevSession = z.infer<typeof devSessionSchema>;
export type DevPush = z.infer<typeof devPushesSchema>['pushes'][number];
