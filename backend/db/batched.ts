import { setImmediate } from 'node:timers/promises';

/**
 * Questions asked in one turn of the event loop share a query, as the round trip is much of its cost.
 * `answerAll` answers in the order asked.
 */
export function batched<Question, Answer>(
  answerAll: (questions: Question[]) => Promise<Answer[]>,
  atMost = Infinity,
): (question: Question) => Promise<Answer> {
  let open: { questions: Question[]; answers: Promise<Answer[]> } | null = null;

  async function answerLater(questions: Question[]): Promise<Answer[]> {
    await setImmediate();
    open = null;
    return answerAll(questions);
  }

  return async (question) => {
    if (!open || open.questions.length >= atMost) {
      const questions: Question[] = [];
      open = { questions, answers: answerLater(questions) };
    }
    const place = open.questions.push(question) - 1;
    return (await open.answers)[place]!;
  };
}
