export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ModelRequest {
  /** The last message is the user's. */
  messages: ModelMessage[];
  maxTokenCount: number;
  /** Requests JSON. Not every server enforces `schema`, so the caller still validates the reply. */
  jsonSchema?: { name: string; schema: Record<string, unknown> };
  signal?: AbortSignal;
}

export interface LanguageModel {
  generateText(request: ModelRequest): Promise<string>;
}

type ModelFailureReason = 'refused' | 'timeout' | 'unavailable' | 'invalid_reply';

/** `message` never quotes the prompt or the reply, because it is logged. */
export class LanguageModelError extends Error {
  override readonly name = 'LanguageModelError';
  readonly reason: ModelFailureReason;

  constructor(reason: ModelFailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}
