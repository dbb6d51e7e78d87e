import { z } from 'zod';
import { countCodePoints } from './text';

export const MAX_REFLECTION_LENGTH = 5000;

/** The message of each issue is an AppError code. */
export const reflectionSchema = z
  .object({
    text: z
      .string()
      .trim()
      .refine(
        text => countCodePoints(text) <= MAX_REFLECTION_LENGTH,
        'REFLECTION_TOO_LONG',
      ),
    photoIds: z.array(z.string()),
  })
  .refine(({ text, photoIds }) => text !== '' || photoIds.length > 0, {
    path: ['text'],
    message: 'REFLECTION_EMPTY',
  });
