import { z } from 'zod';

export const planChangesSchema = z.object({ active: z.boolean() });
