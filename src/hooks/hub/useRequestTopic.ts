import { topicReplySchema } from '@tawny/domain/api';

import { useApi } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { ApiRequestError } from '../../services/api/ApiRequestError';
import { putTopicRequest } from '../../storage/definitions/topicRequestsStore';
import type { TopicRequest } from '../../storage/definitions/topicRequestsStore';

/** Longer than the server's timeout for the language model. */
const TIMEOUT_MS = 35_000;

/** The returned function writes its outcome to the store, so the learner can leave the screen. */
export function useRequestTopic(): (text: string) => Promise<void> {
  const api = useApi();
  const { clock } = useServices();
  const { topicRequests } = useStores();

  function saveRequest(request: TopicRequest): void {
    topicRequests.updateState((state) => putTopicRequest(state, request));
  }

  return async (text) => {
    const id = text.toLowerCase();
    const previousRequest = topicRequests.getState().requests.find((request) => request.id === id);
    if (previousRequest?.status === 'pending') {
      return;
    }
    const request = {
      id,
      text,
      posts: previousRequest?.posts ?? [],
      createdAt: clock.getNow().getTime(),
    };
    saveRequest({ ...request, status: 'pending' });
    try {
      const body = { text, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone };
      const { posts } = await api.requestJson(
        { method: 'POST', path: '/topics', body, timeoutMs: TIMEOUT_MS },
        topicReplySchema,
      );
      saveRequest({ ...request, status: 'ready', posts: [...posts, ...request.posts] });
    } catch (error) {
      const failure = error instanceof ApiRequestError ? error : undefined;
      const retryAt =
        failure?.retryAfterSeconds && clock.getNow().getTime() + failure.retryAfterSeconds * 1000;
      saveRequest({ ...request, status: 'failed', failureCode: failure?.code, retryAt });
    }
  };
}
