import { listMessages, saveMessages } from './owlChats';

const QUESTION = { role: 'user', text: 'Help', lessonLinks: [] };
const EXPLANATION = { role: 'assistant', text: 'It is 12.', lessonLinks: [], isAfterCheck: true };

function buildTarget(stepIndex = 0) {
  return { reference: { lessonId: 'leaves', stepId: `step-${stepIndex}` } };
}

describe('owl chats', () => {
  it('hide an explanation when its task is asked again', () => {
    const chats = saveMessages([], { ...buildTarget(), isChecked: true }, [QUESTION, EXPLANATION]);

    expect(listMessages(chats, buildTarget())).toEqual([QUESTION]);
  });

  it('evict the oldest lesson chat and not the older free chat', () => {
    const targets = [undefined, ...Array.from({ length: 11 }, (_, index) => buildTarget(index))];

    const chats = targets.reduce((saved, target) => saveMessages(saved, target, [QUESTION]), []);

    expect(listMessages(chats, buildTarget(0))).toEqual([]);
    expect(listMessages(chats, undefined)).toEqual([QUESTION]);
  });

  it('keep the latest 60 messages', () => {
    const messages = Array.from({ length: 61 }, (_, index) => ({ ...QUESTION, text: `${index}` }));

    const chats = saveMessages([], undefined, messages);

    expect(listMessages(chats, undefined)).toEqual(messages.slice(1));
  });
});
