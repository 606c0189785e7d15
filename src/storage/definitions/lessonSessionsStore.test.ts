import { buildLesson } from '@tawny/domain/testing';

import { findSession, MAX_SESSION_COUNT, putSession } from './lessonSessionsStore';
import { createSession } from '../../utils/lesson/lessonSession';

function putSessions(lessonIds) {
  return lessonIds
    .map((id) => createSession(buildLesson({ id }), 'lesson', new Date(0)))
    .reduce(putSession, { sessions: [] });
}

describe('putSession', () => {
  it('keeps one session per lesson, most recent first', () => {
    const { sessions } = putSessions(['speed', 'rhythm', 'speed']);

    expect(sessions.map(({ lessonId }) => lessonId)).toEqual(['speed', 'rhythm']);
  });

  it('drops the oldest session beyond MAX_SESSION_COUNT', () => {
    const state = putSessions(
      Array.from({ length: MAX_SESSION_COUNT + 1 }, (_, index) => `lesson-${index}`),
    );

    expect(state.sessions).toHaveLength(MAX_SESSION_COUNT);
    expect(findSession(state, 'lesson-0')).toBeUndefined();
  });
});
