import type { LanguageModel, ModelRequest } from '@tawny/domain/owl';

interface FakeLanguageModel extends LanguageModel {
  requests: ModelRequest[];
}

/** Quotes the takeaway of the first lesson in an owl prompt. */
function createFakeOwlReply({ messages }: ModelRequest): string {
  const takeaway = messages[0]?.content.match(/^Lesson ".*?": (.*)$/m)?.[1];
  return [
    takeaway ?? 'No lesson covers that question.',
    '(This reply is from the fake development model. Set MODEL_BASE_URL for a real one.)',
    'Topics: Gravity | The first cities | Musical rhythm',
  ].join('\n\n');
}

export function createFakeTopicReply({ messages }: ModelRequest): string {
  const { topic }: { topic?: string } = JSON.parse(messages.at(-1)?.content ?? '{}');
  const posts = [1, 2, 3].map((postNumber) => ({
    title: `Fake post ${postNumber} about ${topic}`,
    body: 'This post is from the fake development model. Set MODEL_BASE_URL for a real one.',
  }));
  return JSON.stringify({ isSuitable: true, subjectId: 'geography', posts });
}

function createFakeReply(request: ModelRequest): string {
  return request.jsonSchema ? createFakeTopicReply(request) : createFakeOwlReply(request);
}

export function createFakeLanguageModel(
  createReply: (request: ModelRequest) => string | Promise<string> = createFakeReply,
): FakeLanguageModel {
  const requests: ModelRequest[] = [];
  return {
    requests,
    async generateText(request) {
      requests.push(request);
      return createReply(request);
    },
  };
}
