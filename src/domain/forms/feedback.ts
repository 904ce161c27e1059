import { z } from 'zod';
import { NOTE_LIMIT, optionalText, required } from './fields';

export const feedbackFormRule = z.object({
  idea: required(optionalText(NOTE_LIMIT), 'Write your idea first.'),
});
