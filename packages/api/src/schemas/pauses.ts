import { PAUSABLE_FEATURES } from '@wallet/domain';
import { z } from 'zod';

export const pauseSchema = z.object({
  feature: z.enum(PAUSABLE_FEATURES),
  reason: z.object({ es: z.string(), en: z.string() }).describe('The operator’s explanation for users, by language'),
});
export type Pause = z.infer<typeof pauseSchema>;
