import { type LanguageModel, LanguageModelError } from '@tawny/domain/owl';
import OpenAI, { APIError } from 'openai';
import { z } from 'zod';

interface ChatCompletionsOptions {
  baseUrl: string;
  modelName: string;
  apiKey?: string;
  /** Servers disagree on the name of this request field. */
  tokenLimitField: 'max_tokens' | 'max_completion_tokens';
  /** The deadline for the whole exchange, including the response body. */
  timeoutMs: number;
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});

const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** Some servers put the model's reasoning, which can hold a hint's answer, into `content`. */
const REASONING_PATTERN = /^.*<\/think>|<think>.*$/gs;

function parseCompletion(body: unknown): string {
  const completion = completionSchema.safeParse(body);
  if (!completion.success) {
    throw new LanguageModelError('invalid_reply', 'The response is not a chat completion');
  }
  const [{ message, finish_reason: finishReason }] = completion.data.choices;
  if (message.refusal || finishReason === 'content_filter') {
    throw new LanguageModelError('refused', 'The model refused the request');
  }
  if (finishReason === 'length') {
    throw new LanguageModelError('invalid_reply', 'The completion has finish_reason "length"');
  }
  const text = message.content?.replace(REASONING_PATTERN, '').trim();
  if (!text) {
    throw new LanguageModelError('invalid_reply', 'The completion has blank content');
  }
  return text;
}

/** Drops the original message, in which a server can quote the prompt. */
function convertRequestError(error: unknown): LanguageModelError {
  if (error instanceof SyntaxError) {
    return new LanguageModelError('invalid_reply', 'The response is not valid JSON');
  }
  const status = error instanceof APIError ? error.status : undefined;
  return new LanguageModelError(
    'unavailable',
    status ? `The model server answered with status ${status}` : 'The model server is unreachable',
  );
}

/** Its `generateText` rejects only with `LanguageModelError`. */
export function createChatCompletionsModel(options: ChatCompletionsOptions): LanguageModel {
  const { baseUrl, modelName, apiKey, tokenLimitField, timeoutMs } = options;
  const client = new OpenAI({
    baseURL: baseUrl,
    // The client requires a key. For a server that has none, a null header omits it.
    apiKey: apiKey ?? 'unused',
    defaultHeaders: apiKey === undefined ? { Authorization: null } : {},
    maxRetries: 0,
    logLevel: 'off',
  });

  return {
    async generateText({ messages, maxTokenCount, jsonSchema, signal }) {
      // The client's own timeout ends when the headers arrive.
      const deadline = AbortSignal.timeout(timeoutMs);
      const body = await client.chat.completions
        .create(
          {
            model: modelName,
            messages,
            [tokenLimitField]: maxTokenCount,
            response_format: jsonSchema && { type: 'json_schema', json_schema: jsonSchema },
          },
          { signal: signal ? AbortSignal.any([deadline, signal]) : deadline },
        )
        .catch((error: unknown) => {
          throw deadline.aborted
            ? new LanguageModelError('timeout', `No completion within timeoutMs ${timeoutMs}`)
            : convertRequestError(error);
        });
      return parseCompletion(body);
    },
  };
}
