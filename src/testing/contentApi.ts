import {
  buildCataloguePack,
  buildCourse,
  buildCoursePack,
  buildLesson,
} from '@tawny/domain/testing';

import { buildContent } from '../../backend/src/testing/contentFactories';

/** The packs of one course whose lessons are titled with their ids. */
export function buildCoursePacks(lessonIds) {
  return {
    catalogue: buildCataloguePack({
      courses: [buildCourse({ lessonIds, lessonTitles: lessonIds })],
    }),
    'course-motion': buildCoursePack({
      lessons: lessonIds.map((id) => buildLesson({ id, title: id })),
    }),
  };
}

/** Makes the fake API serve `packs`, by id. Other options override fields of the manifest. */
export function publishPacks({ apiTransport }, packs, manifestFields = {}) {
  const { manifest, bodyByPackId } = buildContent({ contentVersion: 2, packs });
  apiTransport.handlers['GET /content/manifest'] = () => ({ ...manifest, ...manifestFields });
  for (const [id, body] of bodyByPackId) {
    apiTransport.handlers[`GET /content/packs/${id}`] = () => new Response(body.toString());
  }
}
