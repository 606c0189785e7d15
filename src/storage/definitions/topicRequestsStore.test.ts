import { putTopicRequest } from './topicRequestsStore';

const buildRequest = (fields) => ({ status: 'ready', posts: [], createdAt: 0, ...fields });

describe('putTopicRequest', () => {
  it('drops the oldest request beyond 50', () => {
    const requests = Array.from({ length: 51 }, (_, index) =>
      buildRequest({ id: `topic-${index}`, createdAt: index }),
    );

    const state = requests.reduce(putTopicRequest, { requests: [] });

    expect(state.requests).toEqual(requests.slice(1).reverse());
  });

  it('keeps the latest 30 posts of a repeated topic', () => {
    const posts = Array.from({ length: 33 }, (_, index) => ({ id: `post-${index}` }));

    const state = putTopicRequest({ requests: [] }, buildRequest({ id: 'volcanoes', posts }));

    expect(state.requests[0].posts).toEqual(posts.slice(0, 30));
  });
});
