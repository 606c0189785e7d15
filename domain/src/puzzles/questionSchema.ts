import { z } from 'zod';

/** Every option but the answer has `feedback`. */
const optionSchema = z.object({ text: z.string(), feedback: z.string().optional() });

export const questionSchema = z.object({
  prompt: z.string(),
  answer: z.string(),
  options: z.array(optionSchema),
});

export type QuestionOption = z.infer<typeof optionSchema>;
export type Question = z.infer<typeof questionSchema>;
