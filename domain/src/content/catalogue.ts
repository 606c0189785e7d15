import type { Course, Subject } from './catalogueSchema';
import type { IconTable } from './iconSchema';
import type { CataloguePack } from './packs';

/** What is known about a lesson without reading its course pack. */
export interface LessonSummary {
  id: string;
  title: string;
  minutes: number;
  /** The lesson's index in `course.lessonIds`. */
  index: number;
  course: Course;
  subject: Subject;
}

export interface Catalogue {
  /** The subjects that have at least one course, by `order`. */
  subjects: Subject[];
  courses: Course[];
  icons: IconTable;
  findSubject(subjectId: string): Subject | undefined;
  findCourse(courseId: string): Course | undefined;
  findLesson(lessonId: string): LessonSummary | undefined;
  listCourses(subjectId: string): Course[];
  listLessons(course: Course): LessonSummary[];
}

/** Lookups scan the course list: at this size that costs less than building indexes at start-up. */
export function createCatalogue({ subjects, courses, icons }: CataloguePack): Catalogue {
  function findSubject(subjectId: string): Subject | undefined {
    return subjects.find((subject) => subject.id === subjectId);
  }

  function listCourses(subjectId: string): Course[] {
    return courses.filter((course) => course.subjectId === subjectId);
  }

  function listLessons(course: Course): LessonSummary[] {
    const subject = findSubject(course.subjectId);
    return course.lessonIds.map((id, index) => {
      const title = course.lessonTitles[index];
      const minutes = course.lessonMinutes[index];
      if (!subject || title === undefined || minutes === undefined) {
        throw new RangeError(
          `courseId "${course.id}" has no subject, title or duration for lessonId "${id}"`,
        );
      }
      return { id, title, minutes, index, course, subject };
    });
  }

  return {
    subjects: subjects
      .filter((subject) => listCourses(subject.id).length > 0)
      .sort((left, right) => left.order - right.order),
    courses,
    icons,
    findSubject,
    findCourse: (courseId) => courses.find((course) => course.id === courseId),
    findLesson: (lessonId) => {
      const course = courses.find(({ lessonIds }) => lessonIds.includes(lessonId));
      return course && listLessons(course).find((lesson) => lesson.id === lessonId);
    },
    listCourses,
    listLessons,
  };
}
